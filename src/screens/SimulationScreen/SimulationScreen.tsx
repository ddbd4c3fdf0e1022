import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {ModeChoice} from '@/components/tools/ModeChoice';
import {PathActions} from '@/components/tools/PathActions';
import {PathMap} from '@/components/tools/PathMap';
import {ShaderView} from '@/components/tools/ShaderView';
import type {Pin} from '@/model/pins/types';
import type {Viewport} from '@/model/scene/types';
import {DroneControls} from '@/screens/SimulationScreen/components/DroneControls';
import {SeaLevelControls} from '@/screens/SimulationScreen/components/SeaLevelControls';
import {useDrone} from '@/screens/SimulationScreen/hooks/useDrone';
import {useSeaLevel} from '@/screens/SimulationScreen/hooks/useSeaLevel';

const MODES = ['sea', 'drone'] as const;
const NO_PATH: readonly Pin[] = [];

export const SimulationScreen = () => {
  const {t} = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('sea');
  const [viewport, setViewport] = useState<Viewport>();
  const [tapped, setTapped] = useState(NO_PATH);
  const isSea = mode === 'sea';
  const path = isSea ? NO_PATH : tapped;
  const sea = useSeaLevel(isSea ? viewport : undefined);
  const drone = useDrone(path, viewport);

  return (
    <Screen
      hasMap
      title={t('tools.simulation.title')}
      actions={!isSea && <PathActions path={path} onChange={setTapped} />}>
      <PathMap
        pins={path}
        mark={drone.mark}
        overlay={isSea ? sea.overlay : drone.overlay}
        onChange={isSea ? undefined : setTapped}
        onSettle={setViewport}
        onPan={sea.endPreview}
        cover={<ShaderView picture={sea.preview} />}
      />
      <MapPanel>
        <ModeChoice modes={MODES} value={mode} onChange={setMode} />
        {isSea ? (
          <SeaLevelControls {...sea} />
        ) : (
          <DroneControls {...drone} pointCount={path.length} />
        )}
      </MapPanel>
    </Screen>
  );
};
