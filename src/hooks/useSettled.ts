import { useEffect, useState } from 'react';
import { useStores } from './useStores';

const TYPING_PAUSE_MS = 300;

/** The value as it stood at the last pause in its changes. */
export function useSettled<Value>(value: Value): Value {
  const { clock } = useStores().services;
  const [settled, setSettled] = useState(value);
  useEffect(() => clock.after(TYPING_PAUSE_MS, () => setSettled(value)), [clock, value]);
  return settled;
}
