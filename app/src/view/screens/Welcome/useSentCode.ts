import { CODE_MINUTES } from '@vendor-wallet/contract';
import { useState } from 'react';
import type { SentCode } from '@/shared/queries/session';
import { draftChanged } from '@/shared/redux/drafts';
import { store } from '@/shared/redux/store';
import { serverNow } from '@/shared/services/serverClock';

/** The code that was asked for before a reload or a restart, if it can still work. */
export function earlierCode(): SentCode | null {
  const sent = store.getState().drafts.signIn as SentCode | undefined;
  return sent && serverNow() < sent.sentAtMs + CODE_MINUTES * 60_000 ? sent : null;
}

/** People leave the app to fetch their code, and a phone short of memory then closes it. */
export function useSentCode() {
  const [sent, setSent] = useState(earlierCode);
  function keep(code: SentCode | null) {
    setSent(code);
    store.dispatch(draftChanged({ name: 'signIn', fields: code ?? undefined }));
  }
  return [sent, keep] as const;
}
