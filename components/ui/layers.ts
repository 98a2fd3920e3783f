import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

/** Makes a hook for components that pile up, as sheets do. It tells each whether it is the newest still mounted. */
export function createLayers(): () => boolean {
  const useMounted = create<{ ranks: number[] }>(() => ({ ranks: [] }));
  let count = 0;
  const nextRank = () => ++count;

  return function useIsNewest() {
    // Ranked while rendering, because a child's effects run before its parent's.
    const [rank] = useState(nextRank);
    useLayoutEffect(() => {
      useMounted.setState(({ ranks }) => ({ ranks: [...ranks, rank] }));
      return () => useMounted.setState(({ ranks }) => ({ ranks: ranks.filter((other) => other !== rank) }));
    }, [rank]);
    return useMounted(({ ranks }) => ranks.every((other) => other <= rank));
  };
}
