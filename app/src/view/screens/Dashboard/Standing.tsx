import { View } from 'react-native';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { layout } from '@/view/assets/styles';
import { ErrorBanner } from '@/view/elements';
import { FeeBanner } from '@/view/features/Fees';
import { EmptyMenuBanner } from './EmptyMenuBanner';
import { OpenSwitch } from './OpenSwitch';
import { useStyles } from './styles';

interface Props {
  wide?: boolean;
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
            <OpenSwitch merchant={merchant} />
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
