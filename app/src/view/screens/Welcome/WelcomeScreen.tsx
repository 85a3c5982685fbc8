import PinIcon from 'lucide-static/icons/map-pin.svg';
import CodeIcon from 'lucide-static/icons/qr-code.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { UNKNOWN_MARKET } from '@/config/market';
import { useMarket } from '@/shared/queries/config';
import { useAppSelector } from '@/shared/redux/store';
import { layout } from '@/view/assets/styles';
import { Banner, Button, Icon, IconDisc, LinkRow, NightScreen, Text } from '@/view/elements';
import { useMarketLinks } from '@/view/features/Market';
import { SignInSheet } from './SignInSheet';
import { styles } from './styles';
import { earlierCode } from './useSentCode';

const PROMISES = [
  { icon: PinIcon, tone: 'warning', text: 'Find trucks, stalls and country kitchens' },
  { icon: WalletIcon, tone: 'info', text: 'Top up once and pay at any of them' },
  { icon: CodeIcon, tone: 'success', text: 'Order ahead and collect with a code' },
] as const;

export function WelcomeScreen() {
  const [signingIn, setSigningIn] = useState(() => !!earlierCode());
  const wasRefused = useAppSelector(state => state.session.wasRefused);
  const market = useMarket();
  const { links, sheet } = useMarketLinks();
  return (
    <NightScreen
      progress={{ step: 1, of: 2 }}
      emblem={
        <View style={styles.halo}>
          <View style={styles.emblem}>
            <Icon icon={MerchantIcon} size={38} color="onFill" />
          </View>
        </View>
      }
      title={market === UNKNOWN_MARKET ? 'Welcome' : market.name}
      message="Good street food, one wallet."
      footer={
        <>
          <Button label="Continue with email" size="large" onPress={() => setSigningIn(true)} />
          <Text variant="caption" color="muted" align="center">
            Buying or selling, it starts here.
          </Text>
          <LinkRow links={links} />
        </>
      }
    >
      {wasRefused ? (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Your sign-in expired or was ended for safety, or the account was deleted. Sign in again to carry on."
        />
      ) : (
        <Promises />
      )}
      <SignInSheet open={signingIn} onClose={() => setSigningIn(false)} />
      {sheet}
    </NightScreen>
  );
}

function Promises() {
  return (
    <View style={styles.promises}>
      {PROMISES.map(({ text, ...disc }) => (
        <View key={text} style={layout.row}>
          <IconDisc {...disc} />
          <Text variant="item" style={layout.shrink}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
