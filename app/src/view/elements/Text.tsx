import { Text as PlainText, type TextProps, type TextStyle } from 'react-native';
import { typeScale, useColors, type ColorName } from '../assets/styles';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <PlainText
      {...rest}
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
