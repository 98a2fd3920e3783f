import { useEffect, useState } from 'react';
import { useIsPro } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import type { Reader } from '@/services/db';
import { attempt } from '@/stores/feedback';
import { installLibrary, isLibraryCurrent } from './library';
import type { ManualDoc } from './manual';
import { allManuals } from './store';

async function loadManuals(db: Reader, isPro: boolean) {
  return { isPro, isCurrent: await isLibraryCurrent(db, isPro), manuals: await allManuals(db) };
}

/**
 * Every manual, once the safety library is in place. The library is installed whenever a screen finds it missing or
 * outdated: at first use, and after an update, a restore, an erase or a change of Pro.
 */
export function useManuals(): ManualDoc[] | undefined {
  const { database } = useServices();
  const isPro = useIsPro();
  const [failed, setFailed] = useState(false);
  const latest = useLiveQuery(loadManuals, isPro);
  const loaded = latest?.isPro === isPro ? latest : undefined;

  useEffect(() => {
    if (!loaded || loaded.isCurrent) return;
    const installing = installLibrary(database, loaded.isPro, Date.now());
    // A full disk must not hide the manuals that are already there.
    installing.catch(() => setFailed(true));
    void attempt(() => installing);
  }, [database, loaded]);

  return loaded?.isCurrent || failed ? loaded?.manuals : undefined;
}
