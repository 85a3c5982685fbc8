/** Brings what an earlier release stored up to today's format. docs/phone.md lists the formats. */
import { deviceStore } from '@/shared/services/device/deviceStore';
import { forgetEarlierInstall } from '@/shared/services/device/earlierInstall';
import { otherTabs } from '@/shared/services/device/otherTabs';
import {
  addAmendmentFields,
  addBankFields,
  addCardFields,
  addMarket,
  addOrderVersions,
} from './steps';

/**
 * The first step turns format 1 into format 2, and so on. A step that was cut short runs again at
 * the next start, so it must accept its own output.
 */
const STEPS = [addOrderVersions, addCardFields, addBankFields, addAmendmentFields, addMarket];

export const FORMAT = STEPS.length + 1;

const FORMAT_KEY = 'format';

const markFormat = (format: number) => deviceStore.setItem(FORMAT_KEY, String(format));

/** Whether a later release, in another of a browser's tabs, has migrated the store past this one. */
export const isStoreNewer = () => Number(otherTabs.written(FORMAT_KEY)) > FORMAT;

export async function emptyStore() {
  await deviceStore.clear();
  await markFormat(FORMAT);
}

export async function migrateStore() {
  await forgetEarlierInstall();
  // Format 1 had no mark.
  let format = Number((await deviceStore.getItem(FORMAT_KEY)) ?? 1);
  const isKnown = format >= 1 && format <= FORMAT;
  // What a later release stored cannot be read here, and the server has all that matters.
  if (!isKnown) return emptyStore();
  for (const step of STEPS.slice(format - 1)) {
    await step();
    await markFormat(++format);
  }
}
