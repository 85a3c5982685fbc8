import { useState } from 'react';
import { mayHaveTakenEffect } from '@/shared/services/api';
import { trackEdits } from './trackEdits';
import { useSend } from './useSend';

/** A form's photo. It has a `file` if it was just picked. */
export interface PhotoDraft {
  url: string | null;
  file?: Blob;
}

/** How much of a form the server has, short of all of it. */
export type SavedSoFar = 'nothing' | 'unknown' | 'earlierChanges' | 'allButPhoto' | 'photoUnknown';

export type FieldsOf<Draft> = Omit<Draft, 'photo'>;

interface Options<Draft> {
  /** The form as it opened. A field that is missing here always counts as changed. */
  opened: Partial<Draft>;
  saveFields: (changes: Partial<FieldsOf<Draft>>, fields: FieldsOf<Draft>) => Promise<void>;
  /** With no file, it removes the photo. */
  savePhoto?: (file?: Blob) => Promise<void>;
  onSaved: () => void;
}

const afterRefusal = (before: SavedSoFar) =>
  before === 'nothing' || before === 'unknown' ? before : 'earlierChanges';

/**
 * Saves a form's fields and then its photo. It sends only what the user changed, so that what
 * another phone has changed meanwhile stands.
 */
export function useFormSave<Draft extends object & { photo?: PhotoDraft }>({
  opened,
  saveFields,
  savePhoto,
  onSaved,
}: Options<Draft>) {
  const [edits] = useState(() => trackEdits(opened));
  const [savedSoFar, setSavedSoFar] = useState<SavedSoFar>('nothing');

  async function follow(
    request: Promise<void>,
    saved: Record<'meanwhile' | 'ifRefused', SavedSoFar>,
  ) {
    setSavedSoFar(saved.meanwhile);
    try {
      await request;
    } catch (error) {
      if (!mayHaveTakenEffect(error)) setSavedSoFar(saved.ifRefused);
      throw error;
    }
  }

  async function save({ photo, ...fields }: Draft) {
    await edits.save(fields, changes =>
      follow(saveFields(changes, fields), {
        meanwhile: 'unknown',
        ifRefused: afterRefusal(savedSoFar),
      }),
    );
    if (!photo || !savePhoto) return;
    await edits.save({ photo }, () =>
      follow(savePhoto(photo.file), { meanwhile: 'photoUnknown', ifRefused: 'allButPhoto' }),
    );
  }

  const saving = useSend({ mutationFn: save, onSuccess: onSaved });
  return { ...saving, savedSoFar, changesIn: edits.changesIn };
}
