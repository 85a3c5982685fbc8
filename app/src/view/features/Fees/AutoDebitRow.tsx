import RepeatIcon from 'lucide-static/icons/repeat.svg';
import { View } from 'react-native';
import { useSetAutoDebit } from '@/shared/queries/fees';
import { useOnline } from '@/shared/services/connectivity';
import { radius, themedStyles } from '@/view/assets/styles';
import { ErrorBanner, IconRow, Toggle } from '@/view/elements';
import type { AccountLink } from './useAccountLink';
import type { Finances } from './useFinances';

interface Props {
  finances: Finances;
  /** Offered in place of the switch while there is no account to debit. */
  link?: AccountLink;
  /** For a sheet, where it stands in no card. */
  outlined?: boolean;
}

export function AutoDebitRow({ finances, link, outlined }: Props) {
  const { account, autoDebit, debitsBlocked, feeStatus } = finances;
  const styles = useStyles();
  const online = useOnline();
  const change = useSetAutoDebit();

  function offer() {
    if (debitsBlocked)
      return { detail: 'Your bank returned a debit, so pay fees by card for now.' };
    if (!account) {
      return {
        detail: 'Link a payout account first.',
        onPress: link?.onPress,
        disabled: link?.disabled || link?.busy,
      };
    }
    return {
      detail:
        feeStatus === 'suspended'
          ? 'Starts once you have paid what you owe.'
          : `Debits ${account.maskedReference} for what you owe on nights when your balance is short.`,
      trailing: (
        <Toggle
          label="Automatic debit"
          value={change.isPending ? change.variables : autoDebit}
          disabled={!online || change.isPending}
          onChange={change.mutate}
        />
      ),
    };
  }

  return (
    <View style={outlined && styles.outline}>
      <IconRow icon={RepeatIcon} tone="info" title="Automatic debit" {...offer()} />
      {change.variables !== autoDebit && <ErrorBanner error={change.error} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
