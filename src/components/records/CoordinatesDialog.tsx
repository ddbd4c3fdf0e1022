import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {object} from 'yup';

import type {Closable} from '@/components/dialogs/Dialog';
import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import {parseCoordinates} from '@/model/geo/coordinates';
import type {LatLon} from '@/model/geo/types';
import {coordinatesSchema} from '@/schemas/coordinates';

type Props = Closable & {
  title: string;
  initialText?: string;
  onSubmit: (place: LatLon) => unknown;
};

export const CoordinatesDialog = ({
  initialText = '',
  onSubmit,
  ...dialog
}: Props) => {
  const {t} = useTranslation();
  return (
    <FormDialog
      {...dialog}
      initialValues={{typed: initialText}}
      schema={object({typed: coordinatesSchema(t)})}
      onSubmit={({typed}) => {
        const place = parseCoordinates(typed);
        return place && onSubmit(place);
      }}>
      <FormTextField
        name="typed"
        label={t('records.coordinates.label')}
        isLiteral
        autoFocus
      />
      <Text>{t('records.coordinates.examples')}</Text>
    </FormDialog>
  );
};
