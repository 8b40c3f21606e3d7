import { useCallback, useState } from 'react';

export interface Attempt {
  /** Starts work that may fail, such as a write. `onDone` runs only if it succeeds. */
  run: (work: Promise<unknown>, onDone?: () => void) => void;
  status: 'idle' | 'busy' | 'done' | 'failed';
}

export function useAttempt(): Attempt {
  const [status, setStatus] = useState<Attempt['status']>('idle');
  const run = useCallback<Attempt['run']>((work, onDone) => {
    setStatus('busy');
    work.then(
      () => {
        setStatus('done');
        onDone?.();
      },
      () => setStatus('failed'),
    );
  }, []);
  return { run, status };
}

/** Whether something that must happen once, such as a save, is under way or over. */
export function isSpent({ status }: Attempt): boolean {
  return status === 'busy' || status === 'done';
}
