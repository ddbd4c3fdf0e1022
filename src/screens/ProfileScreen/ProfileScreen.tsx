import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Figure} from '@/components/layout/Figure';
import {MapDock} from '@/components/layout/MapDock';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {Banner} from '@/components/messages/Banner';
import {BasisNote} from '@/components/tools/BasisNote';
import {GapBanner} from '@/components/tools/GapBanner';
import {PathActions} from '@/components/tools/PathActions';
import {PathMap} from '@/components/tools/PathMap';
import {ProfileChart} from '@/components/tools/ProfileChart';
import {ResultArea} from '@/components/tools/ResultArea';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {useDot} from '@/hooks/tools/useDot';
import {useProfile} from '@/hooks/tools/useProfile';
import {useUnits} from '@/hooks/useUnits';
import type {Pin} from '@/model/pins/types';
import {readProfileAt} from '@/model/sight/profile';
import {formatDistance, formatHeight} from '@/model/units/format';

const TALL = 600;

export const ProfileScreen = () => {
  const {t} = useTranslation();
  const units = useUnits();
  const {height} = useWindowDimensions();
  const [path, setPath] = useState<readonly Pin[]>([]);
  const work = useProfile(path);
  const [showsBuildings, setShowsBuildings] = useState(true);
  const hasBuildings = !!work.value?.roofs.length;
  const profile = useMemo(
    () =>
      showsBuildings ? work.value : work.value && {...work.value, roofs: []},
    [work.value, showsBuildings],
  );
  const [cursor, setCursor] = useState<{path: readonly Pin[]; atM: number}>();
  const atM = cursor?.path === path ? cursor.atM : undefined;
  const reading = useMemo(
    () => profile && readProfileAt(profile, atM),
    [profile, atM],
  );
  const mark = useDot(profile, reading?.alongM);
  const heightText = (metres: number) =>
    Number.isNaN(metres) ? t('tools.unknown') : formatHeight(metres, units, 1);

  return (
    <Screen
      title={t('tools.profile.title')}
      actions={
        <>
          {hasBuildings && (
            <IconButton
              icon="apartment"
              label={t('tools.profile.buildings')}
              isOn={showsBuildings}
              onPress={() => setShowsBuildings(!showsBuildings)}
            />
          )}
          <PathActions path={path} onChange={setPath} />
        </>
      }>
      {/* A tablet has room for a chart of the full width. */}
      <MapDock keepsPanelBelow={height >= TALL}>
        <PathMap pins={path} mark={mark} onChange={setPath} />
        <MapPanel>
          {path.length < 2 ? (
            <Banner
              tone="info"
              icon="touch-app"
              message={t(
                path[0] ? 'tools.profile.next' : 'tools.profile.first',
              )}
            />
          ) : (
            <ResultArea work={work} height={236}>
              {profile && reading && (
                <>
                  <GapBanner work={work} />
                  <FigureRow>
                    <Figure
                      label={t('tools.profile.length')}
                      value={formatDistance(profile.transect.lengthM, units)}
                    />
                    <Figure
                      testID="profile-ground"
                      label={t('tools.profile.ground_at', {
                        distance: formatDistance(reading.alongM, units),
                      })}
                      value={heightText(reading.groundM)}
                    />
                    {profile.roofs.length > 0 && (
                      <Figure
                        testID="profile-roof"
                        label={t('tools.profile.roof')}
                        value={
                          reading.roofM === undefined
                            ? UNKNOWN_FIGURE
                            : heightText(reading.roofM)
                        }
                      />
                    )}
                  </FigureRow>
                  <ProfileChart
                    profile={profile}
                    cursorX={reading.alongM}
                    onCursor={x => setCursor({path, atM: x})}
                  />
                  <BasisNote {...profile} />
                </>
              )}
            </ResultArea>
          )}
        </MapPanel>
      </MapDock>
    </Screen>
  );
};
