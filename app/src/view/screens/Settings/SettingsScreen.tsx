import { useNavigation } from '@react-navigation/native';
import FeedbackIcon from 'lucide-static/icons/message-square-text.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import PersonIcon from 'lucide-static/icons/user-round.svg';
import { useConfig, useIsSandbox } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { IconRow, RowGroup, Screen, SectionTitle } from '@/view/elements';
import { AccountExits } from '@/view/features/AccountExits';
import { AboutMarket } from './AboutMarket';
import { AccountHero } from './AccountHero';
import { Credits } from './Credits';
import { NotificationSetting } from './NotificationSetting';
import { SandboxClock } from './SandboxClock';
import { TestCheckoutSetting } from './TestCheckoutSetting';

const NOTHING_IS_LOST = 'Your balance and orders will be here when you sign in again.';
const STILL_OPEN =
  'Your stall is open, and this device will stop ringing for its orders. Close it first if nobody else is taking them.';

export function SettingsScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const isSandbox = useIsSandbox();
  const hasLocalGateway = useConfig().testDeclineMinor !== null;
  const isMerchant = me.role === 'merchant';

  return (
    <Screen title="Settings" hero={<AccountHero />}>
      <SectionTitle title="Account" />
      <RowGroup>
        <IconRow
          icon={PersonIcon}
          title="Name and phone"
          detail={me.phone ?? 'No phone number added'}
          onPress={() => navigation.navigate('PersonalDetails')}
        />
        {isMerchant && (
          <IconRow
            icon={MerchantIcon}
            title="Business profile"
            detail="Location, hours and photo"
            onPress={() => navigation.navigate('MerchantProfile')}
          />
        )}
        <IconRow
          icon={FeedbackIcon}
          title="Send feedback"
          detail="Not tied to your account"
          onPress={() => navigation.navigate('Feedback')}
        />
      </RowGroup>
      <NotificationSetting />
      {isSandbox && <SandboxClock />}
      {hasLocalGateway && <TestCheckoutSetting />}
      <AboutMarket />
      {isMerchant ? <MerchantExits /> : <AccountExits consequence={NOTHING_IS_LOST} />}
      <Credits />
    </Screen>
  );
}

function MerchantExits() {
  const isOpen = useOwnMerchant().data?.isOpen;
  return <AccountExits consequence={isOpen ? STILL_OPEN : NOTHING_IS_LOST} />;
}
