import {useTranslation} from 'react-i18next';

import {Choice} from '@/components/inputs/Choice';
import {GapBanner} from '@/components/tools/GapBanner';
import {Legend} from '@/components/tools/Legend';
import {ResultArea} from '@/components/tools/ResultArea';
import {useUnits} from '@/hooks/useUnits';
import {VISIBILITY_COLOURS} from '@/model/sight/visibilityPainter';
import {formatDistance} from '@/model/units/format';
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
  const entries = [
    {color: VISIBILITY_COLOURS.visible, label: t('tools.sight.visible')},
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
        {work.value && <Legend entries={entries} />}
        <GapBanner work={work} />
      </ResultArea>
    </>
  );
};
