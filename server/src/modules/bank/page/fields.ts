import escape from 'escape-html';
import type { AccountType, Scheme } from '../details/account.ts';
import { holdsCard } from '../details/cards.ts';
import type { ByField, FieldName, Typed } from '../details/check.ts';

export interface FormState {
  typed: Typed;
  faults?: ByField;
}

export const LABELS: Record<FieldName, string> = {
  holder: 'Account holder',
  routingNumber: 'Routing number',
  bankCode: 'Bank code',
  accountNumber: 'Account number',
  accountType: 'Account type',
  iban: 'IBAN',
};

export const TYPE_LABELS: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
};

const KEYPADS = {
  name: 'autocomplete="name" autocapitalize="words"',
  digits: 'autocomplete="off" inputmode="numeric"',
  capitals: 'autocomplete="off" autocapitalize="characters"',
};

const note = (name: FieldName, fault?: string, hint = '') =>
  `<p id="${name}-note" ${fault ? 'role="alert"' : ''}>${escape(fault ?? hint)}</p>`;

function input(name: FieldName, keypad: keyof typeof KEYPADS, hint: string, state: FormState) {
  const {
    typed: { [name]: typed = '' },
    faults = {},
  } = state;
  const isFirstFault = Object.keys(LABELS).find(field => field in faults) === name;
  return `<div class="field">
    <label for="${name}">${LABELS[name]}</label>
    <input id="${name}" name="${name}" value="${holdsCard(typed) ? '' : escape(typed)}" ${KEYPADS[keypad]}
      autocorrect="off" spellcheck="false" aria-invalid="${name in faults}" aria-describedby="${name}-note"
      ${isFirstFault ? 'autofocus' : ''}>
    ${note(name, faults[name], hint)}
  </div>`;
}

function choice(name: string, legend: string, labels: object, chosen: string, below = '') {
  const options = Object.entries(labels).map(
    ([value, label]) =>
      `<label><input type="radio" name="${name}" value="${value}" ${value === chosen ? 'checked' : ''}>${label}</label>`,
  );
  return `<fieldset class="field">
    <legend>${legend}</legend><div class="choice">${options.join('')}</div>${below}
  </fieldset>`;
}

function accountType({ typed, faults }: FormState) {
  const fault = faults?.accountType && note('accountType', faults.accountType);
  const chosen = typed.accountType ?? 'checking';
  return choice('accountType', LABELS.accountType, TYPE_LABELS, chosen, fault);
}

const NUMBERS: Record<Scheme, (state: FormState) => string> = {
  ach: state =>
    input('routingNumber', 'digits', '9 digits, at the bottom left of a check.', state) +
    input(
      'accountNumber',
      'digits',
      'From your bank’s app or a statement, not from a card.',
      state,
    ) +
    accountType(state),
  iban: state => input('iban', 'capitals', 'From your bank’s app or a statement.', state),
  local: state =>
    input('bankCode', 'capitals', 'Such as a sort code, BSB, IFSC or BIC.', state) +
    input(
      'accountNumber',
      'capitals',
      'From your bank’s app or a statement, not from a card.',
      state,
    ),
};

const SCHEME_LABELS = { iban: 'IBAN', local: 'Bank code' };

/** Where there is a choice, the style sheet shows only the chosen kind's fields. */
export function formFields(schemes: Scheme[], state: FormState): string {
  const { scheme } = state.typed;
  const numbers =
    schemes.length === 1
      ? NUMBERS[scheme](state)
      : choice('scheme', 'Identify the account by', SCHEME_LABELS, scheme) +
        schemes.map(each => `<div class="option">${NUMBERS[each](state)}</div>`).join('');
  return input('holder', 'name', 'The name on the account.', state) + numbers;
}
