import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormikContext} from 'formik';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import {Banner} from '@/components/messages/Banner';
import {useTask} from '@/hooks/useTask';
import {UserError} from '@/model/errors/UserError';
import {
  evenStops,
  fitStops,
  heightRangeIn,
  type View,
} from '@/model/palette/stops';
import type {PaletteStop} from '@/model/relief/types';
import {elevation} from '@/runtime/elevation';
import {parseDecimal} from '@/schemas/decimal';
import {
  evenStepsSchema,
  fieldsOfStops,
  stopsOfFields,
  type PaletteFields,
} from '@/schemas/palette';
import {describeError} from '@/translations/describeError';

/** Two ways to give every colour a new height at once. */
export const SpreadButtons = ({view}: {view: View}) => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<PaletteFields>();
  const [asksSteps, setAsksSteps] = useState(false);
  const fitting = useTask<unknown>();
  const ordered = stopsOfFields(values.stops);
  const colors = (
    ordered.length === values.stops.length ? ordered : values.stops
  ).map(({color}) => color);
  const replace = (stops: PaletteStop[]) =>
    setFieldValue('stops', fieldsOfStops(stops));

  const fit = () =>
    fitting.start(async job => {
      const range = await heightRangeIn(elevation, view, job);
      if (!range) throw new UserError('terrain.palette.no_land');
      await replace(fitStops(colors, range, values.isBanded));
    });

  return (
    <>
      <ButtonRow>
        <Button
          grows
          variant="outlined"
          label={t('terrain.palette.fit')}
          isBusy={fitting.status === 'running'}
          onPress={fit}
        />
        <Button
          grows
          variant="outlined"
          label={t('terrain.palette.even_steps')}
          onPress={() => setAsksSteps(true)}
        />
      </ButtonRow>
      {fitting.status === 'failed' && (
        <Banner tone="warning" message={describeError(fitting.error)} />
      )}
      <FormDialog
        isOpen={asksSteps}
        onClose={() => setAsksSteps(false)}
        title={t('terrain.palette.even_steps')}
        submitLabel={t('common.done')}
        initialValues={{
          from: String(ordered[0]?.eleM ?? 0),
          step: '1',
          count: String(colors.length),
        }}
        schema={evenStepsSchema(t)}
        onSubmit={({from, step, count}) =>
          replace(
            evenStops(
              colors,
              parseDecimal(from),
              parseDecimal(step),
              Math.round(parseDecimal(count)),
            ),
          )
        }>
        <FormTextField
          name="from"
          keypad="signed"
          label={t('terrain.palette.from')}
        />
        <FormTextField
          name="step"
          keypad="decimal"
          label={t('terrain.palette.step')}
        />
        <FormTextField
          name="count"
          keypad="decimal"
          label={t('terrain.palette.count')}
        />
      </FormDialog>
    </>
  );
};
