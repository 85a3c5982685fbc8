import escape from 'escape-html';
import { page } from '../../../platform/http/page.ts';
import { maskedReferenceOf, type BankAccount } from '../details/account.ts';
import { LINK_LASTS_MINUTES } from '../linking.ts';

type FieldName = 'holder' | 'reference';

interface FormState {
  typed?: Partial<Record<FieldName, string>>;
  faults?: Partial<Record<FieldName, string[]>>;
}

const FIELDS = {
  holder: {
    label: 'Account holder',
    hint: 'The name on the account.',
    attributes: 'autocomplete="name" autocapitalize="words"',
  },
  reference: {
    label: 'Routing and account number, or IBAN',
    hint: 'The routing number or bank code comes first, then a space.',
    attributes: 'autocomplete="off" autocapitalize="characters"',
  },
};

function field(name: FieldName, { typed, faults }: FormState) {
  const { label, hint, attributes } = FIELDS[name];
  const fault = faults?.[name]?.[0];
  return `<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escape(typed?.[name] ?? '')}" ${attributes}
      autocorrect="off" spellcheck="false" aria-invalid="${Boolean(fault)}" aria-describedby="${name}-note">
    <p id="${name}-note" ${fault ? 'role="alert"' : ''}>${escape(fault ?? hint)}</p>
  </div>`;
}

export const formPage = (merchantName: string, state: FormState = {}): string =>
  page(
    'Where should your money go?',
    `<p>Payouts for ${escape(merchantName)} go to this bank account. Fees are debited from it only when you say so.</p>
    <form method="post">
      ${field('holder', state)}
      ${field('reference', state)}
      <button>Link account</button>
    </form>
    <p>Stored encrypted. The app shows only the last four characters.</p>`,
  );

export const linkedPage = (account: BankAccount): string =>
  page(
    'Account linked',
    `<p>Payouts go to ${escape(account.holder)}, ${maskedReferenceOf(account)}. You can go back to the app.</p>`,
    { mark: '<div class="tick" aria-hidden="true">✓</div>' },
  );

export const spentLinkPage = (): string =>
  page(
    'This link no longer works',
    `<p>A link works once, for ${LINK_LASTS_MINUTES} minutes. Go back to Earnings in the app, which shows whether your account is linked and gives you a new link.</p>`,
  );
