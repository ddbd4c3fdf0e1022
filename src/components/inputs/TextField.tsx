import {Platform, StyleSheet, View} from 'react-native';
import {HelperText, TextInput} from 'react-native-paper';

// iOS's decimal pad has no minus sign.
const KEYPADS = {
  text: 'default',
  decimal: 'decimal-pad',
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

export type TextFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  error?: string;
  hint?: string;
  keypad?: keyof typeof KEYPADS;
  /** For codes and coordinates: no capitals or corrections. */
  isLiteral?: boolean;
  multiline?: boolean;
  autoFocus?: boolean;
  /** Takes a share of the width in a row. */
  grows?: boolean;
  testID?: string;
};

export const TextField = (props: TextFieldProps) => (
  <View style={props.grows && styles.grown}>
    <TextInput
      mode="outlined"
      dense={!props.multiline}
      label={props.label}
      aria-label={props.label}
      value={props.value}
      onChangeText={props.onChange}
      onBlur={() => props.onBlur?.()}
      onSubmitEditing={() => props.onSubmit?.()}
      error={!!props.error}
      keyboardType={KEYPADS[props.keypad ?? 'text']}
      autoCapitalize={props.isLiteral ? 'none' : 'sentences'}
      autoCorrect={!props.isLiteral}
      multiline={props.multiline}
      autoFocus={props.autoFocus}
      testID={props.testID}
      style={!props.multiline && styles.line}
    />
    {!!(props.error ?? props.hint) && (
      <HelperText type={props.error ? 'error' : 'info'}>
        {props.error ?? props.hint}
      </HelperText>
    )}
  </View>
);

const styles = StyleSheet.create({
  grown: {flex: 1, minWidth: 0},
  line: {height: 48},
});
