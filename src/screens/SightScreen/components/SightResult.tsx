import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {ProfileChart} from '@/components/tools/ProfileChart';
import {useUnits} from '@/hooks/useUnits';
import {
  sightLineOf,
  type EndHeights,
  type Sight,
} from '@/model/sight/lineOfSight';
import type {Profile} from '@/model/sight/profile';
import {formatDistance, formatHeight} from '@/model/units/format';
import {colors} from '@/theme';

export const END_LETTERS = {from: 'A', to: 'B'};
const CHORDS = 48;
const TONES = {
  visible: 'success',
  clearOfGround: 'warning',
  blocked: 'error',
  unknown: 'warning',
} as const;

type Props = {
  profile: Profile;
  ends: EndHeights;
  sight: Sight;
  onRetry: () => void;
};

export const SightResult = ({profile, ends, sight, onRetry}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {lengthM} = profile.transect;
  const lines = useMemo(() => {
    const xs = Array.from(
      {length: CHORDS + 1},
      (_, at) => (lengthM * at) / CHORDS,
    );
    const ys = xs.map(sightLineOf(profile, ends));
    return [{xs, ys, color: colors.navy, isDashed: true}];
  }, [profile, ends, lengthM]);

  const obstacle = sight.verdict === 'blocked' ? sight.obstacle : undefined;
  const explain = () => {
    if (obstacle) {
      const cause = obstacle.end ? 'roof' : obstacle.kind;
      return t(`tools.sight.blocked_by_${cause}`, {
        end: obstacle.end && END_LETTERS[obstacle.end],
        distance: formatDistance(obstacle.alongM, units),
        excess: formatHeight(
          obstacle.excessM,
          units,
          obstacle.excessM < 10 ? 1 : 0,
        ),
      });
    }
    if (sight.verdict === 'unknown') return t('common.elevation_offline');
    return t(
      sight.verdict === 'clearOfGround'
        ? 'tools.sight.clear_of_ground'
        : 'tools.sight.clear',
      {distance: formatDistance(lengthM, units)},
    );
  };

  return (
    <>
      <Banner
        testID="sight-verdict"
        tone={TONES[sight.verdict]}
        title={t(`tools.sight.${sight.verdict}`)}
        message={explain()}
        action={
          !obstacle && (profile.basis.hasGaps || profile.buildings.hasGaps)
            ? {label: t('common.retry'), onPress: onRetry}
            : undefined
        }
      />
      <ProfileChart
        profile={profile}
        lines={lines}
        height={108}
        marks={
          obstacle && [
            {x: obstacle.alongM, y: obstacle.eleM, color: colors.error},
          ]
        }
      />
    </>
  );
};
