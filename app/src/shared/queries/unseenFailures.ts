/** Changes that failed after whatever sent them had left the screen, so that it could not say so. */
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useRef } from 'react';
import { mayHaveTakenEffect } from '@/shared/services/api';
import { queryClient } from './client';

interface Subject {
  /** Comes before "wasn’t made", such as "Your payout". */
  name: string;
  /** Set as a sheet leaves. It is `finished` if it has seen its work done and closed itself. */
  exit?: 'dismissed' | 'finished';
}

/** What the requests that are sent from inside it would change. */
export const ChangeSubject = createContext<Subject | null>(null);

interface UnseenFailure {
  name: string;
  error: unknown;
  isInDoubt: boolean;
}

const unseen = queryOptions<UnseenFailure[]>({
  queryKey: ['unseenFailures'],
  queryFn: skipToken,
  meta: { saved: false },
});

/** Oldest first, and at most one for each subject. */
export const useUnseenFailures = () => useQuery(unseen).data ?? [];

export function forgetFailureOf(name: string) {
  queryClient.setQueryData(unseen.queryKey, all => all?.filter(failure => failure.name !== name));
}

/** Gives what to call as a request ends, which may be after the caller has been unmounted. */
export function useOutcomeWatch({ settlesDoubt = false }) {
  const subject = useContext(ChangeSubject);
  const latest = useRef({ subject, isMounted: true });
  useEffect(() => {
    latest.current = { subject, isMounted: true };
    return () => void (latest.current = { subject, isMounted: false });
  }, [subject]);

  function failed(error: unknown) {
    if (!latest.current.subject) return;
    const { name, exit } = latest.current.subject;
    if (latest.current.isMounted && !exit) return;
    const isInDoubt = mayHaveTakenEffect(error);
    if (isInDoubt && (settlesDoubt || exit === 'finished')) return;
    forgetFailureOf(name);
    queryClient.setQueryData(unseen.queryKey, (all = []) => [...all, { name, error, isInDoubt }]);
  }

  return { failed, succeeded: () => subject && forgetFailureOf(subject.name) };
}
