import { Image } from 'expo-image';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { serverUrl } from '@/config';
import { layout, useColors, type Tone } from '@/view/assets/styles';
import { Icon, type Glyph } from './Icon';

const PASTELS: Tone[] = ['brand', 'warning', 'success', 'info'];

function pastelFor(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return PASTELS[sum % PASTELS.length] ?? 'brand';
}

interface Props {
  /** A path on the server, or the address of a picture just picked on the device. */
  url: string | null | undefined;
  /** What is pictured. The same name always gets the same pastel. */
  name: string;
  /** Fetches the small copy, for a row in a list. */
  thumb?: boolean;
  icon?: Glyph;
  iconSize?: number;
  /** Its size and corners. */
  style: StyleProp<ViewStyle>;
}

/** The pastel tile lies under the photo, so it also shows while one loads or if one fails. */
export function Photo({ url, name, thumb, icon = DishIcon, iconSize = 28, style }: Props) {
  const tone = pastelFor(name);
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }, style]}>
      <Icon icon={icon} size={iconSize} color={tone} />
      {!!url && (
        <Image
          source={{
            uri: url.startsWith('/') ? serverUrl + url + (thumb ? '?size=thumb' : '') : url,
          }}
          accessibilityLabel={name}
          recyclingKey={url}
          contentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { ...layout.center, overflow: 'hidden' } });
