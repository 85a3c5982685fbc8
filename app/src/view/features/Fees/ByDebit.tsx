import { useMoney } from '@/shared/queries/config';
import { counted } from '@/shared/utils/words';
import { Facts } from '@/view/elements';
import { BankTransferButton, type BankRequest } from './BankTransferButton';
import type { Finances } from './useFinances';

interface Props {
  finances: Finances;
  account: NonNullable<Finances['account']>;
  request: BankRequest;
}

export function ByDebit({ finances, account, request }: Props) {
  const owed = useMoney().format(finances.owedMinor);
  return (
    <>
      <Facts
        facts={[
          { label: counted(finances.unpaidCount, 'unpaid fee'), value: owed },
          { label: 'From account', value: account.maskedReference },
          { label: 'Takes effect', value: 'At once' },
        ]}
      />
      <BankTransferButton request={request} label={`Debit ${owed}`} />
    </>
  );
}
