import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import CrossIcon from 'lucide-static/icons/x.svg';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palettes, PinnedScheme, radius, space, useScheme } from '../assets/styles';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The library's own parts announce themselves as sliders. Here the Close button speaks for them.
const Scrim = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.45}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);
const Ground = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.ground]} />;
const Handle = () => (
  <View style={styles.grip}>
    <View style={styles.handle} />
  </View>
);

interface Props extends PropsWithChildren {
  open: boolean;
  /** The person swiped it down, tapped outside, or pressed Close or Back. Set `open` to false. */
  onClose: () => void;
  title: string;
}

/** A bottom sheet as tall as its content. The content is mounted only while it shows. */
export function Sheet({ open, onClose, title, children }: Props) {
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);
  const insets = useSafeAreaInsets();
  const scheme = useScheme();

  useEffect(() => {
    // Dismissing a sheet that is not showing would stop it from ever being presented again.
    if (open) modal.current?.present();
    else if (presented.current) modal.current?.dismiss();
    presented.current = open;
  }, [open]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [open, onClose]);

  function reportDismissal() {
    if (!presented.current) return;
    presented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={reportDismissal}
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      backgroundStyle={{ backgroundColor: palettes[scheme].card }}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* A sheet is drawn at the root of the app, outside its screen's scheme. */}
        <PinnedScheme value={scheme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            <View style={layout.row}>
              <Text role="heading" aria-level={2} variant="title" style={layout.fill}>
                {title}
              </Text>
              <IconButton icon={CrossIcon} label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </PinnedScheme>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    pointerEvents: 'none',
  },
  grip: { alignItems: 'center', padding: space.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: palettes.light.outline,
  },
  content: { ...layout.column, gap: space.lg },
});
