import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, typeScale, type ColorName } from '@/view/assets/styles';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: keyof typeof alignments;
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: Props) {
  const inks = useInks();
  return (
    <PlainText
      {...rest}
      style={[variants[variant], inks[color], align && alignments[align], style]}
    />
  );
}

// A browser turns a sheet into classes once, but works an inline style out at every render.
const variants = StyleSheet.create(typeScale);
const alignments = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useInks = themedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
