import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/inputs/TextField';
import {useUnits} from '@/hooks/useUnits';
import {METRES_PER_FOOT} from '@/model/units/format';
import {decimalSchema, parseDecimal} from '@/schemas/decimal';

const HIGHEST = 10_000;

type Props = {
  label: string;
  metres: number | undefined;
  /** Undefined while the entry is not a height, so that no result outlives it. */
  onChange: (metres: number | undefined) => void;
};

/** A height above the ground, typed in the user's units. */
export const HeightField = ({label, metres, onChange}: Props) => {
  const {t} = useTranslation();
  const [unit, unitM] =
    useUnits() === 'metric' ? ['m', 1] : ['ft', METRES_PER_FOOT];
  const [typed, setTyped] = useState<string>();
  const schema = decimalSchema(t, 0, HIGHEST);
  const shown =
    metres === undefined ? '' : String(Number((metres / unitM).toFixed(2)));
  return (
    <TextField
      grows
      keypad="decimal"
      label={`${label} (${unit})`}
      value={typed ?? shown}
      error={
        metres === undefined
          ? t('common.number_between', {min: 0, max: HIGHEST})
          : undefined
      }
      onChange={text => {
        setTyped(text);
        onChange(
          schema.isValidSync(text) ? parseDecimal(text) * unitM : undefined,
        );
      }}
      // The field then shows the height that the result really uses.
      onBlur={() => metres !== undefined && setTyped(undefined)}
    />
  );
};
