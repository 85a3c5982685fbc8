/**
 * What a browser and Jest have and a phone lacks, so that no test would notice its use. Taken from
 * Hermes 250829098 (doc/Features.md, doc/IntlAPIs.md and its table of built-in names), less what
 * React Native and device/polyfills.ts add.
 */
const message = 'A phone lacks this: see docs/phone.md.';
const words = text => text.trim().split(/\s+/);
const anyOf = text => `/^(${words(text).join('|')})$/`;

const GLOBALS = `
  Atomics DisposableStack FinalizationRegistry Float16Array Iterator SharedArrayBuffer Temporal
  WebAssembly BroadcastChannel Buffer CloseEvent MessageChannel Notification crypto document
  history indexedDB localStorage location navigator sessionStorage window`;

const STATICS = `
  Array.fromAsync Map.groupBy Math.sumPrecise Object.groupBy RegExp.escape Symbol.dispose
  Uint8Array.fromBase64 Uint8Array.fromHex`;

const METHODS = `
  toSorted getOrInsert getOrInsertComputed toBase64 toHex
  formatToParts formatRange formatRangeToParts`;

const SUPPORTED_INTL = 'Collator DateTimeFormat NumberFormat getCanonicalLocales';
const INTL_CALLS =
  'DateTimeFormat NumberFormat toLocaleString toLocaleDateString toLocaleTimeString';
// Missing on one platform, or newer than the 2020 edition of Intl that Hermes follows.
const INTL_OPTIONS = `
  compactDisplay dayPeriod formatMatcher fractionalSecondDigits notation numberingSystem signDisplay
  roundingIncrement roundingMode roundingPriority trailingZeroDisplay`;

const ITERATOR_SOURCES = 'entries keys matchAll values';
const ITERATOR_HELPERS = 'drop every filter find flatMap forEach map reduce some take toArray';

const SELECTORS = [
  `MemberExpression[object.name='Intl'][property.name!=${anyOf(SUPPORTED_INTL)}]`,
  `[callee.property.name=${anyOf(INTL_CALLS)}] > ObjectExpression > [key.name=${anyOf(INTL_OPTIONS)}]`,
  `MemberExpression[property.name=${anyOf(ITERATOR_HELPERS)}][object.callee.property.name=${anyOf(ITERATOR_SOURCES)}][object.callee.object.name!='Object']`,
];

export default [
  {
    files: ['app/src/**/*.{ts,tsx}', 'contract/src/**/*.ts'],
    ignores: ['**/*.web.{ts,tsx}', '**/*.test.{ts,tsx}', '**/test/**'],
    rules: {
      'no-restricted-globals': ['error', ...words(GLOBALS).map(name => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...words(METHODS).map(property => ({ property, message })),
        ...words(STATICS)
          .map(name => name.split('.'))
          .map(([object, property]) => ({ object, property, message })),
      ],
      'no-restricted-syntax': ['error', ...SELECTORS.map(selector => ({ selector, message }))],
    },
  },
];
