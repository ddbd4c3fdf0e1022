import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {Legend} from '@/components/tools/Legend';
import {Note} from '@/components/tools/Note';
import {SteppedSlider} from '@/components/tools/SteppedSlider';
import {useUnits} from '@/hooks/useUnits';
import {SEA_COLOURS, SEA_LEVEL_RANGE_M} from '@/model/simulation/seaLevel';
import {formatHeight} from '@/model/units/format';
import type {useSeaLevel} from '@/screens/SimulationScreen/hooks/useSeaLevel';

export const SeaLevelControls = (sea: ReturnType<typeof useSeaLevel>) => {
  const {t} = useTranslation();
  const units = useUnits();
  const sign = sea.levelM > 0 ? '+' : '';
  return (
    <>
      <SteppedSlider
        {...SEA_LEVEL_RANGE_M}
        testID="sea-level"
        step={0.5}
        label={t('tools.simulation.sea_level')}
        valueText={sign + formatHeight(sea.levelM, units, 1)}
        value={sea.levelM}
        onChange={sea.slide}
        onRelease={sea.release}
      />
      {sea.isMissing && (
        <Banner tone="warning" message={t('common.elevation_offline')} />
      )}
      <Legend
        entries={(['shallow', 'deep', 'noDepth'] as const).map(kind => ({
          color: SEA_COLOURS[kind],
          label: t(
            `tools.simulation.${kind === 'noDepth' ? 'no_depth' : kind}`,
          ),
        }))}
      />
      <Note>{t('tools.simulation.sea_note')}</Note>
    </>
  );
};
