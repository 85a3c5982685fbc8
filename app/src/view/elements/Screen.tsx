import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '@/view/assets/styles';
import { useBottomInset } from './StickyFooter';
import { Text } from './Text';
import { TopBar } from './TopBar';
import { UnseenFailureBanner } from './UnseenFailureBanner';
import { usePullToRefresh } from './usePullToRefresh';

/** Keeps the error under a focused field in sight too. */
export const FIELD_CLEARANCE_DP = 56;

interface Props extends PropsWithChildren {
  title: string;
  /** Glass icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Edge to edge above the content, and scrolls with it. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. Usually a `StickyFooter`. */
  footer?: ReactNode;
  /** False for content that scrolls and pads itself, such as a `PagedList`. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of a screen: header, safe areas, and a padded column that keeps clear of the keyboard. */
export function Screen({
  title,
  actions,
  hero,
  footer,
  scroll = true,
  onRefresh,
  children,
}: Props) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = space.bowl + (footer ? 0 : bottomInset);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <TopBar title={title} actions={actions} style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          color="onNavy"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </TopBar>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE_DP}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={layout.grow}
        >
          {hero}
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>
          {hero}
          {children}
        </View>
      )}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <UnseenFailureBanner bottomInset={footer ? 0 : bottomInset} />
        {footer}
      </KeyboardStickyView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.navy },
  content: { ...layout.column, flexGrow: 1, gap: space.ladle, paddingTop: space.ladle },
}));
