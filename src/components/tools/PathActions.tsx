import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import type {Pin} from '@/model/pins/types';

type Props = {path: readonly Pin[]; onChange: (path: readonly Pin[]) => void};

/** The app bar's buttons for a tool's tapped points. */
export const PathActions = ({path, onChange}: Props) => {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="undo"
        label={t('tools.undo')}
        disabled={path.length === 0}
        onPress={() => onChange(path.slice(0, -1))}
      />
      <IconButton
        icon="delete-outline"
        label={t('tools.clear')}
        disabled={path.length === 0}
        onPress={() => onChange([])}
      />
    </>
  );
};
