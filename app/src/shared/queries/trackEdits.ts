import { mayHaveTakenEffect } from '@/shared/services/api';
import { isSameData } from '@/shared/utils/isSameData';

/** Knows which fields a form's user has changed since it opened, or since each was last saved. */
export function trackEdits(opened: object) {
  const unchanged = new Map<string, unknown>(Object.entries(opened));

  function changesIn<Fields extends object>(fields: Fields) {
    const changed = Object.entries(fields).filter(
      ([name, value]) => !isSameData(value, unchanged.get(name)),
    );
    return Object.fromEntries(changed) as Partial<Fields>;
  }

  /** Calls `send` with those of the fields that have changed, if any have. */
  async function save<Fields extends object>(
    fields: Fields,
    send: (changes: Partial<Fields>) => Promise<void>,
  ) {
    const changes = changesIn(fields);
    const sent = Object.entries(changes);
    if (sent.length === 0) return;
    try {
      await send(changes);
      sent.forEach(([name, value]) => unchanged.set(name, value));
    } catch (error) {
      // The server may hold either value, so even the old one now counts as a change.
      if (mayHaveTakenEffect(error)) sent.forEach(([name]) => unchanged.delete(name));
      throw error;
    }
  }

  return { changesIn, save };
}
