import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';

const THROTTLE_MS = 300;

/** Follows a fast-changing input at a pace fit for requests. The last value always gets through. */
export function useThrottled<Value extends string | number>(value: Value): Value {
  const [throttled, setThrottled] = useState(value);
  const [follow] = useState(() => throttle(setThrottled, THROTTLE_MS, { leading: false }));
  useEffect(() => follow(value), [follow, value]);
  useEffect(() => follow.cancel, [follow]);
  return throttled;
}
