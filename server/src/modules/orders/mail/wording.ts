import {
  ANSWER_WITHIN_MINUTES,
  appLinks,
  formatMoney,
  linesLeftOf,
  priceLeftMinorOf,
  type OrderLine,
} from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { Settings } from '../../../platform/settings.ts';
import { SWITCH_FOOTER } from '../../notices/index.ts';
import { expiresAt } from '../deadlines.ts';
import { linesOf, numberOf } from '../present.ts';
import type { OrderRow } from '../tables.ts';
import { isOwedFood, NEWS_KINDS, type NewsKind } from './news.ts';

type Paragraph = (string | false | null | undefined)[];

/** People's own text stays inside the line that it is put in, so it cannot pass for one of ours. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

const mailOf = (subject: string, paragraphs: Paragraph[]) => ({
  subject: oneLine(subject),
  text: [...paragraphs, [SWITCH_FOOTER]]
    .map(lines => lines.flatMap(line => (line ? [oneLine(line)] : [])).join('\n'))
    .filter(Boolean)
    .join('\n\n'),
});

const listOf = (lines: Pick<OrderLine, 'quantity' | 'nameSnapshot'>[]) =>
  lines.map(({ quantity, nameSnapshot }) => `${quantity} × ${nameSnapshot}`).join(', ');

const moneyIn = ({ currency, mode }: Settings) => {
  const mark = mode === 'sandbox' ? ' (test money)' : '';
  return (amountMinor: number) => formatMoney(amountMinor, currency) + mark;
};

/** The lines that every mail has about an order. */
function summaryOf(order: OrderRow, settings: Settings) {
  const lines = linesOf(order);
  return {
    dishes: listOf(linesLeftOf({ lines })),
    total: `Total: ${moneyIn(settings)(priceLeftMinorOf({ lines }))}`,
    link: settings.publicUrl && settings.publicUrl + appLinks.order(order.id),
  };
}

/** `count` also takes in those that are not listed. */
export function newOrdersMail(
  orders: [OrderRow, ...OrderRow[]],
  count: number,
  timeZone: string,
  settings: Settings,
) {
  const deadlineOf = (order: OrderRow) =>
    DateTime.fromJSDate(expiresAt(order), { zone: timeZone }).toFormat('HH:mm ZZZZ', {
      locale: 'en',
    });
  const [first] = orders;
  const more = count > 1 ? ` and ${count - 1} more` : '';
  const unlisted = count - orders.length;
  return mailOf(`New order ${numberOf(first)}${more}: answer by ${deadlineOf(first)}`, [
    ...orders.map(order => {
      const { dishes, total, link } = summaryOf(order, settings);
      return [
        `Order ${numberOf(order)} from ${order.consumerName}`,
        dishes,
        total,
        `Answer by ${deadlineOf(order)}`,
        link,
      ];
    }),
    [unlisted > 0 && `And ${unlisted} more on your Dashboard.`],
    [
      `Open the app to accept or reject. An order that has no answer in ${ANSWER_WITHIN_MINUTES} minutes expires, and the customer is refunded.`,
    ],
  ]);
}

const quoted = (reason?: string | null) => reason && `Reason: “${reason}”`;

function removalOf(order: OrderRow): Paragraph {
  const removed = linesOf(order).filter(line => line.removedQuantity > 0);
  const taken = listOf(removed.map(line => ({ ...line, quantity: line.removedQuantity })));
  return [
    `${order.merchantName} has taken ${taken} off your order.`,
    ...new Set(removed.map(line => quoted(line.removedReason))),
    order.status !== 'ready' &&
      isOwedFood(order) &&
      'If you no longer want the rest, you can turn it down in the app.',
  ];
}

/** The first of each ends the subject. */
const WORDINGS: Record<NewsKind, (order: OrderRow) => [state: string, ...Paragraph]> = {
  rejected: ({ merchantName, acceptedAt, reason }) =>
    acceptedAt
      ? ['was refunded', `Your order from ${merchantName} has ended. There is nothing to collect.`]
      : ['was rejected', `${merchantName} could not take your order.`, quoted(reason)],
  expired: ({ merchantName }) => [
    'has expired',
    `${merchantName} did not answer within ${ANSWER_WITHIN_MINUTES} minutes. There is nothing to collect.`,
  ],
  refunded: ({ merchantName, refundedMinor, totalMinor }) => {
    const state = refundedMinor < totalMinor ? 'was refunded in part' : 'was refunded';
    return [state, `Your order from ${merchantName} ${state}.`];
  },
  refund_requested: ({ merchantName, refundRequest }) => [
    'is on hold',
    `Your order from ${merchantName} cannot be collected while support decides on a refund.`,
    refundRequest?.by === 'merchant' && quoted(refundRequest.reason),
  ],
  no_show: ({ merchantName }) => [
    'is still waiting for you',
    `${merchantName} noted that nobody came. Your code still collects your order.`,
  ],
  pickup_moved: ({ merchantName }) => [
    'has a new pickup place',
    `${merchantName} has moved. If the new place does not suit you, you can turn the order down in the app.`,
  ],
  ready: ({ merchantName }) => ['is ready', `Your order from ${merchantName} is ready for pickup.`],
  refund_declined: ({ merchantName }) => [
    'goes ahead',
    // The reader may never have heard of the request.
    `A refund was asked for but not made, so your order from ${merchantName} goes ahead.`,
  ],
  items_removed: order => ['has changed', ...removalOf(order)],
  address_corrected: ({ merchantName }) => [
    'has a corrected address',
    `${merchantName} has corrected the pickup address.`,
  ],
};

/** Nothing if there is no news. The code is near the end, out of a lock screen's preview. */
export function orderNewsMail(order: OrderRow, kinds: NewsKind[], settings: Settings) {
  const told = NEWS_KINDS.filter(kind => kinds.includes(kind)).map(kind => WORDINGS[kind](order));
  const { dishes, total, link } = summaryOf(order, settings);
  const { refundedMinor, pickupAddress, pickupCode, status } = order;
  const isOwed = isOwedFood(order);
  return (
    told[0] &&
    mailOf(`Order ${numberOf(order)} ${told[0][0]}`, [
      ...told.map(([, ...lines]) => lines),
      [
        dishes,
        isOwed && total,
        refundedMinor > 0 && `Refunded to your wallet: ${moneyIn(settings)(refundedMinor)}`,
        isOwed && `Collect at: ${pickupAddress}`,
        isOwed && status === 'ready' && `Pickup code: ${pickupCode}`,
      ],
      [link],
    ])
  );
}
