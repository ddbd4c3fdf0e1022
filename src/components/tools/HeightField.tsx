import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/inputs/TextField';
import {useUnits} from '@/hooks/useUnits';
import {METRES_PER_FOOT} from '@/model/units/format';
import {decimalSchema, parseDecimal} from '@/schemas/decimal';

const HIGHEST = 10_000;

type Props = {
  label: string;
  metres: number;
  /** Called for each valid entry. */
  onChange: (metres: number) => void;
};

/** A height above the ground, typed in the user's units. */
export const HeightField = ({label, metres, onChange}: Props) => {
  const {t} = useTranslation();
  const [unit, unitM] =
    useUnits() === 'metric' ? ['m', 1] : ['ft', METRES_PER_FOOT];
  const [typed, setTyped] = useState<string>();
  const schema = decimalSchema(t, 0, HIGHEST);
  const isValid = !typed || schema.isValidSync(typed);
  return (
    <TextField
      grows
      keypad="decimal"
      label={`${label} (${unit})`}
      value={typed ?? String(Number((metres / unitM).toFixed(2)))}
      error={
        isValid ? undefined : t('common.number_between', {min: 0, max: HIGHEST})
      }
      onChange={text => {
        setTyped(text);
        if (schema.isValidSync(text)) onChange(parseDecimal(text) * unitM);
      }}
      // The field then shows the height that the result really uses.
      onBlur={() => setTyped(undefined)}
    />
  );
};
