import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import CrossIcon from 'lucide-static/icons/x.svg';
import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChangeSubject } from '@/shared/queries/unseenFailures';
import { useWhen } from '@/shared/utils/useWhen';
import { layout, PinnedScheme, radius, space, themedStyles, useScheme } from '@/view/assets/styles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBackToClose } from './useBackToClose';
import { restartTapGuards, SETTLE_MS } from './useTapGuard';

const SLIDE = { duration: 250 };

interface Props extends PropsWithChildren {
  open: boolean;
  /** The person swiped it down, tapped outside, or pressed Close or Back. Set `open` to false. */
  onClose: () => void;
  title: string;
  /** Such as "Your change to order B42". A failure after the sheet has closed is told by this name. */
  subject?: string;
  /** One tap in it or beneath it changes something, so nothing takes a tap as it opens and closes. */
  guardsTaps?: boolean;
}

/**
 * A bottom sheet as tall as its content, which is mounted afresh at each opening. The library's
 * modal sheet is not used, because it can stick when it is dismissed before it has appeared.
 */
export function Sheet(props: Props) {
  const { open, guardsTaps = false } = props;
  const scheme = useScheme();
  const id = useId();
  const [showing, setShowing] = useState({ open, mounted: open, openings: 0 });
  if (open !== showing.open) {
    setShowing({ open, mounted: true, openings: showing.openings + Number(open) });
  }

  // It is drawn over every screen, so it must go when Back or a link leaves its own.
  useWhen(!useIsFocused(), () => open && props.onClose());

  useLayoutEffect(() => (open ? restartTapGuards : undefined), [open]);

  useEffect(() => {
    if (showing.open || !showing.mounted) return;
    const slidingOut = setTimeout(() => setShowing({ ...showing, mounted: false }), SLIDE.duration);
    return () => clearTimeout(slidingOut);
  }, [showing]);

  const isSettling = useHasJustChanged(open) && guardsTaps;

  if (!showing.mounted && !isSettling) return null;
  return (
    <Portal>
      {/* All portals draw in one list at the root, outside their screens' schemes. */}
      <PinnedScheme key={id + showing.openings} value={scheme}>
        {showing.mounted && <Panel {...props} />}
        {isSettling && <Cover />}
      </PinnedScheme>
    </Portal>
  );
}

/** Being open from the start counts as a change. */
function useHasJustChanged(open: boolean) {
  const [last, setLast] = useState({ open, isRecent: open });
  if (open !== last.open) setLast({ open, isRecent: true });
  useEffect(() => {
    if (!last.isRecent) return;
    const settling = setTimeout(() => setLast({ ...last, isRecent: false }), SETTLE_MS);
    return () => clearTimeout(settling);
  }, [last]);
  return last.isRecent;
}

/** Takes every tap that is meant for what lies beneath it. */
const Cover = ({ onPress }: { onPress?: () => void }) => (
  <Pressable
    aria-hidden
    accessible={false}
    tabIndex={-1}
    onPress={onPress}
    style={StyleSheet.absoluteFill}
  />
);

function Panel({ open, onClose, title, subject, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [exit, setExit] = useState<'dismissed' | 'finished'>('finished');
  const changeSubject = useMemo(
    () => (subject ? { name: subject, exit: open ? undefined : exit } : null),
    [subject, open, exit],
  );
  const dismiss = useCallback(() => {
    setExit('dismissed');
    onClose();
  }, [onClose]);

  useEffect(() => {
    if (open) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [open]);

  useBackToClose(open, dismiss);

  return (
    // While it slides out, whatever it has uncovered can be tapped, and its own buttons cannot.
    <View accessibilityViewIsModal={open} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {open && <Cover onPress={dismiss} />}
      <BottomSheet
        ref={sheet}
        onClose={open ? dismiss : undefined}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableOverDrag={false}
        // Otherwise its container clips, and a browser scrolls that to reach a focused field.
        detached={Platform.OS === 'web'}
        topInset={insets.top + space.ladle}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Scrim}
        backgroundComponent={Ground}
        handleComponent={Handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            pointerEvents={open ? 'auto' : 'box-only'}
            style={[styles.content, { paddingBottom: insets.bottom + space.cup }]}
          >
            <View style={layout.row}>
              <Text role="heading" aria-level={2} variant="title" style={layout.fill}>
                {title}
              </Text>
              <IconButton icon={CrossIcon} label="Close" onPress={dismiss} />
            </View>
            <ChangeSubject value={changeSubject}>{children}</ChangeSubject>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's own parts announce themselves as sliders. These three are silent.
function Scrim({ animatedIndex }: BottomSheetBackdropProps) {
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, useStyles().scrim, fade]}
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  ground: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
  },
  grip: { alignItems: 'center', padding: space.dash },
  handle: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  content: { ...layout.column, gap: space.ladle },
}));
