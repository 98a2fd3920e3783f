import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSettings } from '@/stores/settings';
import type { Budget } from './rules';
import { loadBudget } from './store';

/** For a route under budgets/[id]: gives the screen that budget, or explains that it is gone. */
export function WithBudget({ children }: { children(budget: Budget): ReactNode }) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const budget = useLiveQuery(loadBudget, useLocalSearchParams<{ id: string }>().id, baseIata);
  if (budget) return children(budget);
  return (
    <Screen title="Budget">
      {budget === null && (
        <Empty icon="wallet" title="This budget is gone" text="It was deleted.">
          <Button label="Open budgets" onPress={() => router.dismissTo('/budgets')} />
        </Empty>
      )}
    </Screen>
  );
}
