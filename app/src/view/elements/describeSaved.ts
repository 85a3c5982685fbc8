import type { SavedSoFar } from '@/shared/queries/useFormSave';

/**
 * Says how far an unfinished save has got, unless it has got nowhere. `goal` is what a finished one
 * means, such as "the dish is on your menu".
 */
export function describeSaved(savedSoFar: SavedSoFar, goal: string) {
  return {
    nothing: undefined,
    unknown: `We can’t tell whether ${goal}.`,
    earlierChanges: 'Your earlier changes are saved, but not your latest.',
    allButPhoto: `The photo didn’t go through, but ${goal}.`,
    photoUnknown: `The photo may not have gone through, but ${goal}.`,
  }[savedSoFar];
}
