import { useEffect, useLayoutEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { PhotoDraft } from '@/shared/queries/useFormSave';
import { draftChanged, type DraftName } from '@/shared/redux/drafts';
import { store } from '@/shared/redux/store';
import { isSameData } from '@/shared/utils/isSameData';

/** A picked photo is a handle that does not outlive the app, so a draft only notes that it had one. */
interface Fields {
  photo?: PhotoDraft;
  lostPhoto?: boolean;
}

function changesIn(values: FieldValues, opened: FieldValues = {}): Fields | undefined {
  const changed = Object.entries(values).filter(
    ([name, value]) => !isSameData(value, opened[name]),
  );
  if (changed.length === 0) return undefined;
  const { photo, ...rest }: Fields = Object.fromEntries(changed);
  // A copy, since the store freezes what it is given and the form goes on changing its own.
  return JSON.parse(
    JSON.stringify(photo?.file ? { ...rest, lostPhoto: true } : { ...rest, photo }),
  );
}

/**
 * Keeps what is changed in a form across a reload or a restart, and puts it back as changes. Other
 * fields show the server's present values. While `isKept` is false there is no draft.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: DraftName,
  { reset, getValues, subscribe }: UseFormReturn<Values, unknown, Output>,
  isKept = true,
) {
  const [opened] = useState(() => JSON.parse(JSON.stringify(getValues())) as Values);
  const [restored] = useState<Fields | undefined>(() => store.getState().drafts[name]);

  useLayoutEffect(() => {
    if (!restored) return;
    const fields = Object.entries(restored).filter(([field]) => field in opened);
    reset({ ...opened, ...Object.fromEntries(fields) }, { keepDefaultValues: true });
  }, [opened, restored, reset]);

  useEffect(() => {
    const keep = (fields?: Fields) => void store.dispatch(draftChanged({ name, fields }));
    if (!isKept) return keep(undefined);
    const keepChanges = () => keep(changesIn(getValues(), opened));
    keepChanges();
    return subscribe({ formState: { values: true }, callback: keepChanges });
  }, [name, isKept, opened, getValues, subscribe]);

  return { restored, drop: () => void store.dispatch(draftChanged({ name })) };
}

export type Draft = ReturnType<typeof useDraft>;
