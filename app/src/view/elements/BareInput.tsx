import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { font, typeScale, useColors } from '@/view/assets/styles';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/**
 * A text input with no frame; whatever frames it must show its focus. Inside a sheet it becomes the
 * sheet's own input, which lifts the sheet above the keyboard.
 */
export function BareInput({ style, ...rest }: BareInputProps) {
  const colors = useColors();
  const inSheet = useBottomSheetInternal(true) !== null;
  const Input = (inSheet ? BottomSheetTextInput : TextInput) as ComponentType<BareInputProps>;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      {...rest}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: font.regular,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
