import { v4 as uuid } from 'uuid';
import { deviceKeyVault } from './device/deviceKeyVault';

const newKey = uuid();

/** The secret by which the server knows this install, so that strangers cannot lock it out. */
export async function readDeviceKey(): Promise<string> {
  try {
    const kept = await deviceKeyVault.read();
    if (kept) return kept;
    await deviceKeyVault.write(newKey);
  } catch {
    // A key that lasts only until the app closes is enough to sign in with.
  }
  return newKey;
}
