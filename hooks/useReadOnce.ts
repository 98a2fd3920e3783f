import { useEffect, useEffectEvent, useState } from 'react';
import type { Reader } from '@/services/db';
import { useServices } from './useServices';

/** Reads what a screen starts from, and ignores later commits. Undefined until then; a failure goes to the error screen. */
export function useReadOnce<Result>(load: (db: Reader) => Promise<Result>): Result | undefined {
  const { database } = useServices();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});
  const run = useEffectEvent(() => load(database));
  useEffect(() => {
    run().then(
      (result) => setOutcome({ result }),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  if (outcome.error) throw outcome.error;
  return outcome.result;
}
