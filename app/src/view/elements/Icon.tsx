import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import { layout, useColors, type ColorName, type Tone } from '@/view/assets/styles';

/** What `import WalletIcon from 'lucide-static/icons/wallet.svg'` gives. */
export type Glyph = ComponentType<SvgProps>;

interface Props {
  icon: Glyph;
  size?: number;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ icon: Drawing, size = 20, color = 'text' }: Props & { color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} color={colors[color]} />
    </View>
  );
}

export function IconDisc({ icon: Drawing, size = 40, tone = 'brand' }: Props & { tone?: Tone }) {
  const colors = useColors();
  const backgroundColor = colors[`${tone}Tint`];
  const iconSize = Math.round(size * 0.45);
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Drawing width={iconSize} height={iconSize} color={colors[tone]} />
    </View>
  );
}
