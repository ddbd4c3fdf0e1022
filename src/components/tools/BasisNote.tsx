import {useTranslation} from 'react-i18next';

import {Note} from '@/components/tools/Note';
import {useUnits} from '@/hooks/useUnits';
import {Mesh} from '@/model/elevation/types';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import type {Basis} from '@/model/sight/types';
import {formatDistance} from '@/model/units/format';
import {joinSentences} from '@/translations/joinSentences';

type Props = {basis: Basis; buildings?: BuildingBasis; more?: string};

const SURVEYS = ['m1', 'm5', 'm10', 'world', 'generated'] as const;

/** States the mesh and the buildings that a result rests on, with their credits. */
export const BasisNote = ({basis, buildings, more}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const meshes = SURVEYS.filter(name => basis.meshes.includes(Mesh[name]))
    .map(name => t(`tools.basis.${name}`))
    .join(t('tools.basis.and'));
  const spacings = basis.spacingM.map(metres => formatDistance(metres, units));
  const spacing = [...new Set(spacings)].join('–');
  const credits = buildings?.credits.join('; ');
  const sentences = [
    meshes
      ? t('tools.basis.heights', {meshes, spacing})
      : !basis.hasGaps && t('tools.basis.sea'),
    credits && t('tools.basis.buildings', {credits}),
    buildings?.withinM &&
      t('tools.basis.buildings_within', {
        distance: formatDistance(buildings.withinM, units),
      }),
    buildings?.skipsLegsOverM &&
      t('tools.basis.buildings_skipped', {
        distance: formatDistance(buildings.skipsLegsOverM, units),
      }),
    buildings?.hasGaps && t('tools.basis.buildings_offline'),
    more,
  ];
  return <Note>{joinSentences(sentences)}</Note>;
};
