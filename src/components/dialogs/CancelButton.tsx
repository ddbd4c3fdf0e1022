import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';

export const CancelButton = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation();
  return <Button variant="text" label={t('common.cancel')} onPress={onPress} />;
};
