import { debitsBlockedWords } from '@vendor-wallet/contract';
import RepeatIcon from 'lucide-static/icons/repeat.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useSetAutoDebit } from '@/shared/queries/payouts';
import { useOnline } from '@/shared/services/connectivity';
import { radius, space, themedStyles } from '@/view/assets/styles';
import { askToConfirm, Banner, ErrorBanner, IconRow, Toggle } from '@/view/elements';
import { wordsToAgree, type LinkedAccount } from './mandate';
import type { AccountLink } from './useAccountLink';
import type { Finances } from './useFinances';

interface Props {
  finances: Finances;
  /** Offered in place of the switch while there is no account to debit. */
  link?: AccountLink;
  /** For a sheet, where it stands in no card. */
  outlined?: boolean;
  /** It was on until the account was changed. */
  endedWithAccount?: boolean;
  /** Leads to paying what is owed, where that is not in sight already. */
  onPay?: () => void;
}

function detailOf({ feeStatus, paused }: Finances, { maskedReference }: LinkedAccount) {
  if (paused) return 'Bank transfers are paused, so debits wait. Cards still work.';
  if (feeStatus === 'suspended') return 'Starts once you have paid what you owe.';
  return `Debits ${maskedReference} for what you owe on nights when your balance is short.`;
}

export function AutoDebitRow({ finances, link, outlined, endedWithAccount, onPay }: Props) {
  const { account, autoDebit, debitsBlocked, owedMinor } = finances;
  const styles = useStyles();
  const { format } = useMoney();
  const change = useSetAutoDebit();
  const disabled = !useOnline() || change.isPending;
  const wanted = change.variables?.autoDebit;
  const row = { icon: RepeatIcon, tone: 'info', title: 'Automatic debit' } as const;
  const frame = outlined && styles.outline;

  if (debitsBlocked || !account) {
    const offer = debitsBlocked
      ? { detail: debitsBlockedWords(finances.supportEmail) }
      : {
          detail: 'Link a payout account first.',
          onPress: link?.onPress,
          disabled: link?.disabled || link?.busy,
        };
    return (
      <View style={frame}>
        <IconRow {...row} {...offer} />
      </View>
    );
  }

  const turn = (on: boolean) => change.mutate({ autoDebit: on, expectedAccountId: account.id });
  const hasChosenForAccount = change.variables?.expectedAccountId === account.id;

  const askToTurnOn = async () => {
    const agreed = await askToConfirm({
      title: 'Turn on automatic debit?',
      message: wordsToAgree({ kind: 'automatic' }, finances, account),
      confirmLabel: 'Agree and turn on',
      movesMoney: true,
    });
    if (agreed) turn(true);
  };

  const pickNote = () => {
    if (change.error && wanted !== autoDebit) return <ErrorBanner error={change.error} />;
    if (autoDebit && owedMinor > 0) {
      return (
        <Banner
          tone="warning"
          title={`You still owe ${format(owedMinor)}`}
          message="Automatic debit doesn’t pay this right away. You can clear it now."
          action={onPay && { label: 'Clear it now', onPress: onPay }}
        />
      );
    }
    if (endedWithAccount && !autoDebit && !hasChosenForAccount) {
      return (
        <Banner
          tone="warning"
          title="Automatic debit is off"
          message="It ended with your old account."
          action={{ label: 'Turn it on again', onPress: askToTurnOn, disabled }}
        />
      );
    }
    return null;
  };
  const note = pickNote();

  return (
    <View style={frame}>
      <IconRow
        {...row}
        detail={detailOf(finances, account)}
        trailing={
          <Toggle
            label="Automatic debit"
            value={change.isPending ? !!wanted : autoDebit}
            disabled={disabled}
            onChange={on => (on ? askToTurnOn() : turn(false))}
          />
        }
      />
      {note && <View style={styles.note}>{note}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
  note: { paddingHorizontal: space.spoon, paddingBottom: space.spoon },
}));
