import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {Banner} from '@/components/messages/Banner';
import {BasisNote} from '@/components/tools/BasisNote';
import {HeightField} from '@/components/tools/HeightField';
import {ModeChoice} from '@/components/tools/ModeChoice';
import {PathActions} from '@/components/tools/PathActions';
import {PathMap} from '@/components/tools/PathMap';
import {ResultArea} from '@/components/tools/ResultArea';
import {useProfile} from '@/hooks/tools/useProfile';
import {useUnits} from '@/hooks/useUnits';
import type {Pin} from '@/model/pins/types';
import {EYE_HEIGHT_M, judgeSight} from '@/model/sight/lineOfSight';
import {placeAlong} from '@/model/sight/transect';
import {
  END_LETTERS,
  SightResult,
} from '@/screens/SightScreen/components/SightResult';
import {VisibilityControls} from '@/screens/SightScreen/components/VisibilityControls';
import {useVisibility} from '@/screens/SightScreen/hooks/useVisibility';
import {colors, spacing} from '@/theme';

const MODES = ['line', 'map'] as const;

export const SightScreen = () => {
  const {t} = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('line');
  const [tapped, setTapped] = useState<readonly Pin[]>([]);
  const eyeM = EYE_HEIGHT_M[useUnits()];
  const [fromM, setFromM] = useState<number | undefined>(eyeM);
  const [toM, setToM] = useState<number | undefined>(eyeM);
  const ends = useMemo(
    () => (fromM === undefined || toM === undefined ? undefined : {fromM, toM}),
    [fromM, toM],
  );
  const isLine = mode === 'line';
  const pinCount = isLine ? 2 : 1;
  const path = useMemo(() => tapped.slice(0, pinCount), [tapped, pinCount]);

  const line = useProfile(path);
  const profile = line.value;
  const sight = useMemo(
    () => profile && ends && judgeSight(profile, ends),
    [profile, ends],
  );
  const mark = useMemo(() => {
    if (!profile || sight?.verdict !== 'blocked') return undefined;
    const {alongM, end} = sight.obstacle;
    const label = end ? END_LETTERS[end] : '!';
    return {
      ...placeAlong(profile.transect, alongM),
      label,
      color: colors.error,
    };
  }, [profile, sight]);
  const visibility = useVisibility(isLine ? undefined : path[0], ends);
  const result = profile ?? visibility.work.value;
  const hint = !isLine ? 'spot' : path[0] ? 'target' : 'observer';

  return (
    <Screen
      hasMap
      title={t('tools.sight.title')}
      actions={<PathActions path={path} onChange={setTapped} />}>
      <PathMap
        pins={path}
        mark={mark}
        overlay={visibility.overlay}
        area={visibility.area}
        mostPins={pinCount}
        onChange={setTapped}
      />
      <MapPanel>
        <ModeChoice modes={MODES} value={mode} onChange={setMode} />
        {path.length < pinCount ? (
          <Banner
            tone="info"
            icon="touch-app"
            message={t(`tools.sight.tap_${hint}`)}
          />
        ) : isLine ? (
          <ResultArea work={line} height={172}>
            {profile && !ends && (
              <Banner tone="info" message={t('tools.sight.needs_heights')} />
            )}
            {profile && ends && sight && (
              <SightResult
                profile={profile}
                ends={ends}
                sight={sight}
                onRetry={line.retry}
              />
            )}
          </ResultArea>
        ) : (
          <VisibilityControls {...visibility} />
        )}
        <View style={styles.heights}>
          <HeightField
            label={t('tools.sight.from_height')}
            metres={fromM}
            onChange={setFromM}
          />
          <HeightField
            label={t('tools.sight.to_height')}
            metres={toM}
            onChange={setToM}
          />
        </View>
        {result && <BasisNote {...result} more={t('tools.sight.rule')} />}
      </MapPanel>
    </Screen>
  );
};

const styles = StyleSheet.create({
  heights: {flexDirection: 'row', gap: spacing.sm},
});
