import { useMoney } from '@/shared/queries/config';
import type { usePayFees } from '@/shared/queries/fees';
import { counted } from '@/shared/utils/words';
import { Facts } from '@/view/elements';
import { BankTransferButton, TransferTrouble } from './BankTransferButton';
import { wordsToAgree, type LinkedAccount } from './mandate';
import { MandateWords } from './MandateWords';
import type { Finances } from './useFinances';

interface Props {
  finances: Finances;
  account: LinkedAccount;
  request: Pick<ReturnType<typeof usePayFees>, 'phase' | 'error' | 'send'>;
}

export function ByDebit({ finances, account, request }: Props) {
  const { owedMinor, unpaidCount } = finances;
  const owed = useMoney().format(owedMinor);
  return (
    <>
      <Facts
        facts={[
          { label: counted(unpaidCount, 'unpaid fee'), value: owed },
          { label: 'From account', value: account.maskedReference },
          { label: 'Takes effect', value: 'At once' },
        ]}
      />
      <MandateWords
        words={wordsToAgree({ kind: 'once', amountMinor: owedMinor }, finances, account)}
      />
      <TransferTrouble request={request} />
      <BankTransferButton
        request={request}
        label={`Debit ${owed}`}
        onPress={() =>
          request.send({ expectedAccountId: account.id, expectedAmountMinor: owedMinor })
        }
      />
    </>
  );
}
