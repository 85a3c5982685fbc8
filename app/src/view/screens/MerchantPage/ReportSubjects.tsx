import type { MerchantWithMenu } from '@vendor-wallet/contract';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { useState } from 'react';
import { FlatList } from 'react-native-gesture-handler';
import { radius, space, themedStyles } from '@/view/assets/styles';
import { Photo, SheetSection, Tappable, Text } from '@/view/elements';

const THE_STALL = { name: 'The stall', photoUrl: '' };

const subjectsOf = ({ photoUrl, menu }: MerchantWithMenu) => [
  THE_STALL,
  ...[{ name: 'Main photo', photoUrl }, ...menu].flatMap(({ name, photoUrl: url }) =>
    url ? [{ name, photoUrl: url }] : [],
  ),
];

interface Props {
  merchant: MerchantWithMenu;
  /** Empty for the stall itself. */
  photoUrl: string;
  onChange: (photoUrl: string) => void;
}

/** The stall and each of its photos, as they were when the sheet opened. */
export function ReportSubjects({ merchant, photoUrl, onChange }: Props) {
  const styles = useStyles();
  const [subjects] = useState(() => {
    const present = subjectsOf(merchant);
    const isListed = present.some(subject => subject.photoUrl === photoUrl);
    return isListed ? present : [{ name: 'Removed photo', photoUrl }, ...present];
  });
  if (subjects.length === 1) return null;

  function renderTile({ item }: { item: typeof THE_STALL }) {
    const isChosen = item.photoUrl === photoUrl;
    return (
      <Tappable
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChange(item.photoUrl)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Photo
          url={item.photoUrl}
          name={item.name}
          thumb
          icon={item === THE_STALL ? MerchantIcon : undefined}
          style={styles.photo}
        />
        <Text
          variant="caption"
          color={isChosen ? 'brand' : 'text'}
          align="center"
          numberOfLines={1}
        >
          {item.name}
        </Text>
      </Tappable>
    );
  }

  return (
    <SheetSection title="The stall, or a photo?">
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="What to report"
        data={subjects}
        keyExtractor={subject => subject.photoUrl || 'stall'}
        renderItem={renderTile}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      />
    </SheetSection>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { marginHorizontal: -space.ladle },
  tiles: { gap: space.pinch, paddingHorizontal: space.ladle },
  tile: {
    width: 84,
    gap: space.pinch,
    padding: space.pinch,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.brand },
  photo: { height: 56, borderRadius: radius.control },
}));
