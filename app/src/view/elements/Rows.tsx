import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, type Tone } from '@/view/assets/styles';
import { Card, Divider } from './Card';
import { Icon, IconDisc, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail?: string;
  /** An amount, a pill or a toggle. A row that can be tapped shows a chevron without it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Red all through, as for signing out. */
  destructive?: boolean;
}

export function IconRow({
  icon,
  tone,
  title,
  detail,
  trailing,
  onPress,
  disabled,
  destructive,
}: Props) {
  const ink = destructive ? 'danger' : 'text';
  const content = (
    <>
      <IconDisc icon={icon} tone={destructive ? 'danger' : tone} />
      <View style={layout.fill}>
        <Text variant="item" color={disabled ? 'muted' : ink}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronIcon} size={18} color="outline" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingHorizontal: space.ladle, paddingVertical: space.spoon },
});
