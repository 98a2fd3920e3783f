import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Reader } from '@/services/db';
import { useServices } from './useServices';

/**
 * Reads from the database, and again after each commit while the screen is in view or when it comes back into view.
 * Gives undefined until the first result, and the previous result while the next loads. The arguments are compared
 * as JSON. A failure goes to the error screen.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  load: (db: Reader, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const { database } = useServices();
  const focused = useIsFocused();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});
  const run = useEffectEvent(() => load(database, ...args));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    if (!focused) return;
    let newest = 0;
    const refresh = async () => {
      const request = ++newest;
      const next = await run().then(
        (result) => ({ result }),
        (error: unknown) => ({ error }),
      );
      if (request === newest) setOutcome(next);
    };
    void refresh();
    const stopListening = database.onCommit(refresh);
    return () => {
      newest++;
      stopListening();
    };
  }, [database, focused, argsKey]);

  if (outcome.error) throw outcome.error;
  return outcome.result;
}
