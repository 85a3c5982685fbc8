import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { Page, Route, RouteOutput } from '@vendor-wallet/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { callRoute, isRefusal, mayHaveTakenEffect, type BodyOf } from '@/shared/services/api';
import { attempts, type Attempt } from '@/shared/services/storage/attempts';

const LOOK_UP_EVERY_MS = 3000;
/** A request that has not reached the server after this long never will. */
const LOST_AFTER_MS = 10 * 60_000;

type ItemOf<List extends Route> = RouteOutput<List> extends Page<infer Item> ? Item : never;

interface Options<Send extends Route, List extends Route> {
  route: Send;
  /** The list route that finds a record by its key. */
  lookUp: List;
  /** The request took effect. It may be one from before a restart. */
  onDone: (result: RouteOutput<Send> | ItemOf<List>) => void;
}

/**
 * Sends a request that moves money, so that it happens at most once. Its key is stored before
 * sending and reused until the outcome is known. A lost answer is settled by looking the key up,
 * and nothing is sent again without a call to `send`.
 *
 * `phase` is `checking` while the outcome is unknown, and `unsent` once the server has no record of
 * the request. `error` is the refusal of the last `send`.
 */
export function useKeyedRequest<
  Send extends Route & { keyed: true; body: z.ZodType },
  List extends Route,
>({ route, lookUp, onDone }: Options<Send, List>) {
  const [inDoubt, setInDoubt] = useState<Attempt | null>(null);
  // State would change too late to stop a second tap in the same frame.
  const underWay = useRef(false);

  useEffect(() => {
    attempts.read(route).then(setInDoubt);
  }, [route]);

  const sending = useMutation({
    async mutationFn(body: BodyOf<Send>) {
      const earlier = await attempts.read(route);
      const attempt = { key: earlier?.key ?? uuid(), sentAtMs: Date.now() };
      await attempts.keep(route, attempt);
      setInDoubt(null);
      try {
        const result = await callRoute(route, { body, key: attempt.key });
        await attempts.forget(route);
        return { result };
      } catch (error) {
        // A mismatch means that an earlier request under this key did arrive.
        const refused = isRefusal(error) && error.problem.code !== 'idempotency_mismatch';
        // A refusal says nothing of an earlier request.
        if (refused && !earlier && !mayHaveTakenEffect(error)) await attempts.forget(route);
        else setInDoubt(attempt);
        if (refused) throw error;
        return null;
      }
    },
    onSuccess(answer) {
      if (answer) onDone(answer.result);
    },
    onSettled() {
      underWay.current = false;
    },
  });

  async function find(key: string) {
    const { sentAtMs = 0 } = (await attempts.read(route)) ?? {};
    const overdue = Date.now() - sentAtMs > LOST_AFTER_MS;
    const { items } = (await callRoute(lookUp, { query: { key } })) as Page<ItemOf<List>>;
    return { key, record: items[0], final: overdue || items.length > 0 };
  }

  const { data: finding } = useQuery({
    queryKey: ['attempt', inDoubt],
    queryFn: inDoubt && !sending.isPending ? () => find(inDoubt.key) : skipToken,
    refetchInterval: LOOK_UP_EVERY_MS,
    gcTime: 0,
    meta: { saved: false },
  });

  const settle = useEffectEvent(async (key: string, record?: ItemOf<List>) => {
    // Another screen that watches this route, or a fresh tap, may have taken the attempt over.
    const stillOpen = (await attempts.read(route))?.key === key;
    if (underWay.current) return;
    setInDoubt(null);
    if (!stillOpen) return;
    attempts.forget(route);
    if (!record) return;
    sending.reset();
    onDone(record);
  });

  useEffect(() => {
    if (finding?.final) settle(finding.key, finding.record);
  }, [finding]);

  function phase(): 'idle' | 'sending' | 'checking' | 'unsent' {
    if (sending.isPending) return 'sending';
    if (!inDoubt || sending.error) return 'idle';
    return finding && !finding.record ? 'unsent' : 'checking';
  }

  function send(body: BodyOf<Send>) {
    if (underWay.current) return;
    underWay.current = true;
    sending.mutate(body);
  }

  function clearError() {
    if (sending.error) sending.reset();
  }

  return { phase: phase(), error: sending.error, send, clearError };
}
