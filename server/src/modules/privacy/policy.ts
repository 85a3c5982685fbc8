/** What the product stores, in plain text. `privacy.test.ts` holds it against the tables. */
import { MAX_RECENT_PITCHES, OUT_OF_TOUCH_MINUTES, CODE_MINUTES } from '@vendor-wallet/contract';
import { Duration } from 'luxon';
import { MINUTE_MS } from '../../platform/clock.ts';
import { SWEEP_EVERY_MS } from '../../platform/jobs/index.ts';
import {
  DEVICE_KNOWN_FOR_MS,
  LONGEST_WINDOW_MS,
  REFRESH_MS,
  WITHOUT_ROLE_KEPT_MS,
} from '../identity/index.ts';
import { WITHDRAWN_KEY_KEPT_MS } from '../keys/index.ts';
import { GIVE_UP_AFTER_MS } from '../notices/index.ts';
import { NEWS_LASTS_MS } from '../orders/index.ts';

export type Section = [heading: string, ...points: string[]];

const inWords = (ms: number) =>
  Duration.fromMillis(ms, { locale: 'en' })
    .shiftTo('years', 'days', 'hours', 'minutes')
    .toHuman({ showZeros: false });

export const WHAT_IS_STORED: Section[] = [
  [
    'Your account',
    'We keep your email address, your name, whether you buy or sell, your notification setting and your phone number if you add one, until you delete the account.',
    'No other customer or vendor sees your email address or phone number.',
    `If you sign in and never choose to buy or sell, your address is erased after ${inWords(WITHOUT_ROLE_KEPT_MS)} without use.`,
  ],
  [
    'Orders',
    'We keep each order for good: the dishes, prices, times, pickup place and what became of it.',
    'The vendor sees your name, the order and your note. Each side sees the other’s reason for rejecting it, changing it or asking for a refund.',
  ],
  [
    'Money',
    'We keep every movement of your wallet for good: top-ups, purchases, sales, refunds, fees and payouts, with the card provider’s references and what it told us of each payment. Other customers and vendors cannot see your wallet.',
    'You give your card details to the card provider. We do not store them.',
    'A payout account’s holder and numbers are stored encrypted, until it is unlinked. A transfer keeps its own encrypted copy until it has gone to the bank or is undone. The last four characters stay readable, to tell accounts apart.',
    'When a vendor agrees to a debit, we keep for good when they did, and to what words.',
  ],
  [
    'Your location',
    'If you allow it, the app sends your position with each search for stalls. We use it for that search and do not store it. You can type a town instead.',
  ],
  [
    'If you sell',
    'Anyone who is signed in can see your stall: its name, description, address, pin, hours, menu and photos. A photo can be opened by anyone who has its link.',
    'A photo is stored without the place and time that its camera recorded, and is erased when you remove or replace it. A dish that you remove is hidden, and erased with your account.',
    `We keep up to ${MAX_RECENT_PITCHES} places that your stall has left, which the app shows only to you.`,
    'We keep how your stall is doing: when it opened, the orders that it missed, its fees and waivers, any hold on payouts or debits, and when you asked for a statement.',
  ],
  [
    'Reports and feedback',
    'A problem with an order, or a request for a refund or for help, opens a case. We keep it for good, with what our staff did and why.',
    'If you report a stall or a photo, we keep your reason, your note and which photo it was, until that vendor’s account is deleted. Our staff see who sent it. The vendor does not.',
    'Feedback is kept for good with its date, any contact details that you add, and no link to your account. So deleting your account does not remove it.',
  ],
  [
    'For a short time',
    `A sign-in code lasts ${inWords(CODE_MINUTES * MINUTE_MS)}, and a sign-in until you sign out or leave it unused for ${inWords(REFRESH_MS)}.`,
    `We recognise a device for ${inWords(DEVICE_KNOWN_FOR_MS)} after you last entered a code on it, by a random key that it made up. This stops strangers from locking you out.`,
    `To limit abuse, we count attempts such as asking for a code, for up to ${inWords(LONGEST_WINDOW_MS)}. Codes and counts hold your email and IP address only in scrambled form.`,
    `If the app calls off a payment or a change that got no answer, we remember that for ${inWords(WITHDRAWN_KEY_KEPT_MS)}, so that it cannot go through late.`,
    `We note when a vendor’s app was last heard from. That lasts ${inWords(OUT_OF_TOUCH_MINUTES * MINUTE_MS)}, after which customers are told that an open stall seems to be offline. They are not shown the time.`,
    `We note for ${inWords(NEWS_LASTS_MS)} which news of an order your app has fetched, or we have emailed, so that we email only what you have missed.`,
    `Each of these is removed within about ${inWords(SWEEP_EVERY_MS)} of its end.`,
    `An email to you is kept until it has been sent. We give up on it after ${inWords(GIVE_UP_AFTER_MS)} at most.`,
  ],
  [
    'On your phone or in your browser',
    'The app keeps your sign-in, cart, search area and half-filled forms, and copies of what it has shown you, such as orders and pickup codes, so that it works on poor signal.',
    'In a browser these can outlast the tab. Signing out removes them, so sign out on a shared device. The device’s random key, cached photos and the app’s own files stay.',
    'We set no cookies, show no advertising, and do not track you across apps or sites.',
  ],
  [
    'Who else sees it',
    'Our staff can look up accounts, orders, payments and reports.',
    'The card provider gets your email address, the amount and an id for you. Banks get the account, its holder, the stall’s name and the amount of each transfer. Our mail service gets each email that we send you.',
    'Directions hands the stall’s place to your maps app.',
    'In the Android app, vendors scan pickup codes with Google’s ML Kit. It reads the picture on the phone, and may send Google details of the device and of how the scanner performs.',
    'Our server’s log records faults and may name an order or a payment by its id. It is not given your name, email address, IP address or position. Services that host the server may keep logs of their own.',
  ],
];

export const ON_DELETION: Section = [
  'Deleting your account',
  'You can delete it under Settings in the app, or here on the web after signing in. Your wallet must be empty first, with no unfinished order or pending top-up.',
  'Erased at once: your email address, name, phone number, sign-ins and known devices, and what you wrote in order notes, reasons and reports. A report of a stall keeps its reason and photo, tied to nobody.',
  'Also erased for a vendor: the stall’s description, address, pins, hours, menu and photos, and the payout account with its last four characters. A transfer that has yet to go to the bank keeps its copy until it has gone. If our staff paid out to an account that you gave them, their record keeps its last four characters.',
  'Kept for good, under an id without your name: orders, money, debit agreements and cases, with any notes by our staff. A stall’s name and time zone stay with these, and its past orders still show their dishes and pickup address.',
  'Backups and files for the bank that were made earlier hold your details until we delete them.',
];
