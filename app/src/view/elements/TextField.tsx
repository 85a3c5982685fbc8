import { useState } from 'react';
import { View } from 'react-native';
import { layout, radius, size, space, themedStyles, typeScale } from '@/view/assets/styles';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  label: string;
  /** Help under the field. An error takes its place. */
  hint?: string;
  error?: string;
  icon?: Glyph;
  /** Fixed text before the value, such as a currency sign. */
  prefix?: string;
  /** Shows "12/200". Unlike `maxLength`, it never cuts a paste short. */
  countTo?: number;
  /** Large and bold, for the one figure that a form is about. */
  prominent?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  countTo,
  prominent,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <Text variant="overline" color="muted" style={layout.fill}>
          {label}
        </Text>
        {countTo !== undefined && (
          <Text variant="caption" color={length > countTo ? 'danger' : 'muted'}>
            {length}/{countTo}
          </Text>
        )}
      </View>
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} color="muted" />}
        {!!prefix && (
          <Text variant="strong" color="muted">
            {prefix}
          </Text>
        )}
        <BareInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, prominent && styles.prominent]}
        />
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: space.dash },
  frame: {
    ...layout.row,
    paddingHorizontal: space.ladle,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.violet, boxShadow: `0 0 0 1px ${colors.violet}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minHeight: size.controlLarge - 2 },
  prominent: { fontFamily: typeScale.title.fontFamily, fontSize: typeScale.title.fontSize },
  multiline: { minHeight: 96, paddingVertical: space.spoon, textAlignVertical: 'top' },
}));
