import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after `shown` first appears or changes. A control that has just taken
 * another's place waits that long, so that the second half of a double tap can't press it.
 */
export function useSettled(shown: string | number | boolean = true): boolean {
  const [settledOn, setSettledOn] = useState<typeof shown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(shown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settledOn === shown;
}
