import BrowserIcon from 'lucide-static/icons/external-link.svg';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ScreenProps } from '@/navigation/types';
import { WebPage } from '@/shared/services/device/WebPage';
import { layout, space } from '@/view/assets/styles';
import { Banner, ErrorBanner, Notice, Screen, useBottomInset } from '@/view/elements';

export function WebPageScreen({ route, navigation }: ScreenProps<'WebPage'>) {
  const [lacksApp, setLacksApp] = useState(false);
  const paddingBottom = useBottomInset();
  return (
    // Drawn edge to edge, an Android window does not shrink for the keyboard, which would cover
    // the page's fields. On iOS the web view makes room by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layout.fill}
    >
      <Screen title={route.params.title} scroll={false}>
        {lacksApp && (
          <View style={styles.notice}>
            <Banner
              tone="danger"
              message="No app on this phone opens that link. Install your bank’s app, or choose another way on this page."
              action={{ label: 'Dismiss', variant: 'text', onPress: () => setLacksApp(false) }}
            />
          </View>
        )}
        <View style={[layout.fill, { paddingBottom }]}>
          <WebPage
            {...route.params}
            onEnd={() => navigation.isFocused() && navigation.goBack()}
            onHandOver={wasTaken => setLacksApp(!wasTaken)}
            renderFallback={open => <OpenOutside open={open} />}
          />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function OpenOutside({ open }: { open: () => Promise<void> }) {
  const [error, setError] = useState<unknown>(null);
  const tryToOpen = () => open().then(() => setError(null), setError);
  return (
    <Notice
      icon={BrowserIcon}
      tone="info"
      title="Continue in your browser"
      message="This page can’t be shown inside the app. Finish there, then come back to see the result."
      action={{ label: 'Open in browser', onPress: tryToOpen }}
    >
      <ErrorBanner error={error} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { ...layout.column, paddingVertical: space.dash },
});
