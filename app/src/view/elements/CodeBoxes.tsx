import { withAsciiDigits } from '@vendor-wallet/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface Props extends Pick<BareInputProps, 'autoFocus' | 'autoComplete' | 'readOnly' | 'ref'> {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  /** Called when the sixth digit is typed or a whole code is pasted. */
  onComplete?: (code: string) => void;
  error?: string;
}

/** One unseen input lies over the boxes, so paste, autofill and screen readers meet one field. */
export function CodeBoxes({ label, value, onChange, onComplete, error, ...input }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function take(typed: string) {
    const digits = withAsciiDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === CODE_LENGTH) onComplete?.(digits);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                place < value.length && styles.filled,
                !!error && styles.invalid,
                focused && place === value.length && styles.next,
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.3}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <BareInput
          autoComplete="off"
          {...input}
          aria-label={label}
          aria-invalid={!!error}
          inputMode="numeric"
          caretHidden
          value={value}
          onChangeText={take}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { width: '100%', maxWidth: 352, alignSelf: 'center', gap: space.spoon },
  boxes: { flexDirection: 'row', gap: space.dash },
  box: {
    ...layout.center,
    flex: 1,
    height: 58,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  filled: { borderColor: colors.violet, backgroundColor: colors.infoTint },
  next: { borderColor: colors.violet, borderWidth: 2.5 },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is wholly transparent.
  unseen: { opacity: 0.02, color: 'transparent' },
}));
