import escape from 'escape-html';
import { page } from '../../../../platform/http/page.ts';
import { PROCESSING_SECONDS } from './intents.ts';

const ENDINGS = {
  held: 'It is on hold until the gateway is released.',
  processing: 'It is being processed, and needs nothing more from you.',
  paid: 'It has been paid.',
  declined: 'It was declined, and nothing was charged.',
  cancelled: 'It was cancelled, and nothing was charged.',
};

const DECLINE =
  '<p class="alert" role="alert">The card was declined, and nothing was charged. You can try again.</p>';

const linkBack = (returnUrl: string) => `<a href="${escape(returnUrl)}">Back to the app</a>`;

export const openPage = (amount: string, returnUrl: string, wasDeclined: boolean): string =>
  page(
    'Test checkout',
    `<strong class="amount">${escape(amount)}</strong>
    <p>This is test money, so no card is needed. Choose what the card would do.</p>
    <form method="post">
      <button name="choice" value="pay">Pay</button>
      <button name="choice" value="decline" class="secondary">Decline and try again</button>
      <button name="choice" value="slow" class="secondary" aria-describedby="slow">Take a while</button>
    </form>
    ${wasDeclined ? DECLINE : ''}
    <p id="slow" class="small">A payment that takes a while ends after ${PROCESSING_SECONDS} seconds, and cannot be cancelled.</p>
    ${linkBack(returnUrl)}`,
  );

export const closedPage = (ending: keyof typeof ENDINGS, returnUrl: string): string =>
  page('This checkout is closed', `<p>${ENDINGS[ending]}</p>${linkBack(returnUrl)}`);
