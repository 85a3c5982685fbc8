import { View } from 'react-native';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { ChangeSubject } from '@/shared/queries/unseenFailures';
import { layout } from '@/view/assets/styles';
import { ErrorBanner } from '@/view/elements';
import { FeeBanner } from '@/view/features/Fees';
import { STALL } from '@/view/features/Trading';
import { EmptyMenuBanner } from './EmptyMenuBanner';
import { OpenSwitch } from './OpenSwitch';
import { useStyles } from './styles';

interface Props {
  wide?: boolean;
  /** Tickets wait beneath it, so it takes no more room than it must. */
  isBusy?: boolean;
  onPayFees: () => void;
}

/** Whether the merchant is trading, and what its fees have to do with that. */
export function Standing({ wide, isBusy, onPayFees }: Props) {
  const styles = useStyles();
  const { data: merchant, error, refetch } = useOwnMerchant();
  return (
    <View style={[styles.standing, wide && styles.standingWide]}>
      <View style={wide && layout.fill}>
        {merchant ? (
          <View style={layout.stack}>
            <ChangeSubject value={STALL}>
              <OpenSwitch merchant={merchant} isBusy={isBusy} />
            </ChangeSubject>
            <EmptyMenuBanner menu={merchant.menu} />
          </View>
        ) : (
          <ErrorBanner error={error} action={{ label: 'Try again', onPress: refetch }} />
        )}
      </View>
      <View style={wide && layout.fill}>
        <FeeBanner onlyIfOwing={isBusy} onPay={onPayFees} />
      </View>
    </View>
  );
}
