import {useField, useFormikContext} from 'formik';

import {TextField, type TextFieldProps} from '@/components/inputs/TextField';

type Props = Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'error'> & {
  name: string;
};

/** A TextField bound to the surrounding Formik form. */
export const FormTextField = ({name, ...props}: Props) => {
  const {submitForm} = useFormikContext();
  const [{value}, {touched, error}, field] = useField<string>(name);
  return (
    <TextField
      onSubmit={props.multiline ? undefined : submitForm}
      {...props}
      value={value}
      onChange={field.setValue}
      onBlur={() => field.setTouched(true)}
      error={touched ? error : undefined}
    />
  );
};
