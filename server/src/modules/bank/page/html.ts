import escape from 'escape-html';
import { page } from '../../../platform/http/page.ts';
import type { MerchantRow } from '../../merchants/index.ts';
import { maskedReferenceOf, numbersOf, type BankAccount, type Scheme } from '../details/account.ts';
import { FIELDS_OF, type ByField, type FieldName } from '../details/check.ts';
import { LINK_LASTS_MINUTES } from '../linking.ts';
import { formFields, LABELS, TYPE_LABELS, type FormState } from './fields.ts';

const ifReplacing = ({ payoutAccountId }: MerchantRow) =>
  payoutAccountId
    ? '<p class="small">Changing the account ends automatic debit, until you turn it on for the new one. Payouts that you have already requested go to the old one.</p>'
    : '';

export const formPage = (merchant: MerchantRow, schemes: Scheme[], state: FormState): string =>
  page(
    'Where should your money go?',
    `<p>Payouts for ${escape(merchant.name)} go to this bank account. Fees are debited from it only when you say so.</p>
    ${ifReplacing(merchant)}
    <form method="post">
      ${formFields(schemes, state)}
      <button>Continue</button>
    </form>
    <p class="small">Stored encrypted. The app shows only the last four characters.</p>`,
  );

function shown(account: BankAccount, name: FieldName) {
  const readable: ByField = {
    ...account,
    ...(account.scheme === 'ach' && { accountType: TYPE_LABELS[account.accountType] }),
    ...(account.scheme === 'iban' && { iban: numbersOf(account) }),
  };
  return `<dt>${LABELS[name]}</dt><dd>${escape(readable[name])}</dd>`;
}

const hidden = ([name, value]: [string, string]) =>
  `<input type="hidden" name="${name}" value="${escape(value)}">`;

/** The details travel in its form, so the server keeps nothing that was not confirmed. */
export const reviewPage = (merchant: MerchantRow, account: BankAccount): string =>
  page(
    'Is this right?',
    `<p>Compare it with your bank’s app or a statement. Money sent to a wrong number can reach someone else.</p>
    <dl>${FIELDS_OF[account.scheme].map(name => shown(account, name)).join('')}</dl>
    ${ifReplacing(merchant)}
    <form method="post">
      ${Object.entries(account).map(hidden).join('')}
      <button name="step" value="link">Link account</button>
      <button name="step" value="change" class="secondary">Change details</button>
    </form>`,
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
