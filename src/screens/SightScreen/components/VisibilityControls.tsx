import {useTranslation} from 'react-i18next';

import {Choice} from '@/components/inputs/Choice';
import {Banner} from '@/components/messages/Banner';
import {GapBanner} from '@/components/tools/GapBanner';
import {Legend} from '@/components/tools/Legend';
import {ResultArea} from '@/components/tools/ResultArea';
import {useUnits} from '@/hooks/useUnits';
import {VISIBILITY_COLOURS} from '@/model/sight/visibilityPainter';
import {formatDistance, formatHeight} from '@/model/units/format';
import {END_LETTERS} from '@/screens/SightScreen/components/SightResult';
import type {useVisibility} from '@/screens/SightScreen/hooks/useVisibility';
import {TOUCH_TARGET} from '@/theme';

export const VisibilityControls = ({
  work,
  radiiM,
  radiusM,
  setRadiusM,
}: ReturnType<typeof useVisibility>) => {
  const {t} = useTranslation();
  const units = useUnits();
  const underRoofM = work.value?.underRoofM;
  const entries = [
    {color: VISIBILITY_COLOURS.visible, label: t('tools.sight.visible')},
    {color: VISIBILITY_COLOURS.borderline, label: t('tools.sight.borderline')},
    {color: VISIBILITY_COLOURS.hidden, label: t('tools.sight.hidden')},
  ];
  if (work.value?.basis.hasGaps) {
    entries.push({
      color: VISIBILITY_COLOURS.unknown,
      label: t('tools.sight.unknown'),
    });
  }
  return (
    <>
      <Choice
        hidesLabel
        label={t('tools.sight.radius')}
        value={radiusM}
        onChange={setRadiusM}
        options={radiiM.map(value => ({
          value,
          label: formatDistance(value, units).replace(/\.0+ /, ' '),
        }))}
      />
      <ResultArea work={work} height={TOUCH_TARGET}>
        {underRoofM === undefined ? (
          work.value && <Legend entries={entries} />
        ) : (
          <Banner
            tone="warning"
            title={t('tools.sight.blocked_by_roof', {
              end: END_LETTERS.from,
              excess: formatHeight(underRoofM, units, 1),
            })}
            message={t('tools.sight.leave_building')}
          />
        )}
        <GapBanner work={work} />
      </ResultArea>
    </>
  );
};
