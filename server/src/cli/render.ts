/** Lays out any report: a record as a list of fields, and a list of records as a table. */
import { formatMoney, type Currency } from '@vendor-wallet/contract';
import Table from 'cli-table3';
import type { Answer, Report } from '../modules/operator/index.ts';

const OUTCOMES: Record<string, string> = {
  preview: 'About to do this:',
  done: 'Done:',
  incomplete: 'NOT ALL DONE.',
  unchanged: 'Nothing to do.',
};

const LINES_ON_A_SCREEN = 40;

const RULES =
  'top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right left left-mid mid mid-mid right right-mid';
const NO_RULES = Object.fromEntries(RULES.split(' ').map(rule => [rule, '']));

/** Spells out whatever could move the cursor, start a line or turn text around. */
const defuse = (text: string): string =>
  text.replace(
    /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const isAmount = (field: string) => field.endsWith('Minor');

const labelOf = (field: string): string =>
  field
    .replace(/(Minor|At)$/, '')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace('top up', 'top-up')
    .replace(/^./, letter => letter.toUpperCase());

function cellOf(field: string, value: unknown, currency: Currency): string {
  if (value === null) {
    return '';
  }
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  if (isAmount(field)) {
    return formatMoney(Number(value), currency);
  }
  if (/^at$|At$/.test(field)) {
    return new Date(value as Date | string).toISOString().replace(/T(.{8}).*/, ' $1Z');
  }
  return defuse(String(value).replace(/\s+/g, ' '));
}

function grid(rows: string[][], colAligns: Table.HorizontalAlignment[] = []): string {
  const table = new Table({
    chars: { ...NO_RULES, middle: '' },
    style: { border: [], compact: true, 'padding-left': 2, 'padding-right': 0 },
    colAligns,
  });
  table.push(...rows);
  return table
    .toString()
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n');
}

/** Fields that are empty throughout are left out. */
function sectionOf(content: Report | Report[], currency: Currency): string {
  const records = [content].flat();
  const fields = Object.keys(records[0] ?? {}).filter(field =>
    records.some(record => record[field] !== null),
  );
  if (!Array.isArray(content)) {
    return grid(fields.map(field => [labelOf(field), cellOf(field, content[field], currency)]));
  }
  const rows = records.map(record => fields.map(field => cellOf(field, record[field], currency)));
  const aligns = fields.map(field => (isAmount(field) ? 'right' : 'left'));
  return grid([fields.map(labelOf), ...rows], aligns);
}

export function asText({ mode, currency, report }: Answer): string {
  const { outcome, summary, caseId, clean, more, note, ...rest } = report;
  const sections = Object.entries(rest as Record<string, Report | Report[] | undefined>).flatMap(
    ([name, content = []]) =>
      content.length === 0 ? [] : `${labelOf(name)}\n${sectionOf(content, currency)}`,
  );
  const heading = outcome && `${OUTCOMES[String(outcome)]} ${defuse(String(summary))}`;
  const hasScrolledAway = sections.join('\n').split('\n').length > LINES_ON_A_SCREEN;
  const parts = [
    heading,
    ...sections,
    hasScrolledAway && heading,
    caseId && `Recorded as case ${caseId}.`,
    more && 'There is more: use --skip or --limit.',
    clean !== undefined && (clean ? 'The books are clean.' : 'THE BOOKS ARE OFF.'),
    note,
  ].filter(Boolean);
  return `${mode === 'sandbox' ? '[Test money]\n' : ''}${parts.join('\n\n') || 'Nothing to show.'}`;
}

export const asJson = ({ report }: Answer): string =>
  JSON.stringify(report, null, 2).split('\n').map(defuse).join('\n');
