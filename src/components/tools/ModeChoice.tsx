import {useTranslation} from 'react-i18next';

import {Choice} from '@/components/inputs/Choice';

type Mode = 'line' | 'map' | 'sea' | 'drone';

type Props<Value> = {
  modes: readonly Value[];
  value: Value;
  onChange: (mode: Value) => void;
};

/** Switches between the two tools that share a screen. */
export const ModeChoice = <Value extends Mode>({
  modes,
  ...rest
}: Props<Value>) => {
  const {t} = useTranslation();
  const labelOf = (mode: Mode) => t(`tools.modes.${mode}`);
  const options = modes.map(value => ({value, label: labelOf(value)}));
  return (
    <Choice {...rest} hidesLabel label={t('tools.mode')} options={options} />
  );
};
