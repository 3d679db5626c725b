import { startTransition, useEffect, useState } from 'react';

const FIRST_ROWS = 3;
const ROWS_PER_STEP = 6;

/** How many of the rows to show: a few at first and the rest in steps, so a long plan opens like a short one. */
export function useGradualCount(total: number) {
  const [count, setCount] = useState(FIRST_ROWS);
  useEffect(() => {
    if (count === Infinity) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setCount(count + ROWS_PER_STEP < total ? count + ROWS_PER_STEP : Infinity)),
    );
    return () => cancelAnimationFrame(frame);
  }, [count, total]);
  return Math.min(count, total);
}
