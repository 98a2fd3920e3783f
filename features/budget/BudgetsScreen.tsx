import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Column, Empty, IconButton, Screen, Section, useListPadding } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { datesAhead } from '@/services/layovers';
import { useSettings } from '@/stores/settings';
import { TripBudgetCard, UnbudgetedCard } from './BudgetCards';
import { ExportLink } from './ExportScreen';
import { loadBudgets } from './store';

const PAGE = 20;

const addBudget = () => router.push('/budgets/new');

export function BudgetsScreen() {
  const baseIata = useSettings((settings) => settings.baseIata);
  const now = useNow();
  const padding = useListPadding();
  const [count, setCount] = useState(PAGE);
  const { budgets, unbudgeted } = useLiveQuery(loadBudgets, count, datesAhead(now), baseIata) ?? {};
  const next = unbudgeted?.find(({ overAt }) => overAt > now);

  const header = (
    <Column gap={20}>
      {next && (
        <Section label={next.startAt <= now ? 'On layover now' : 'Coming up'}>
          <UnbudgetedCard layover={next} />
        </Section>
      )}
      {budgets?.length ? (
        <>
          <ExportLink title="Export a date range" href="/budgets/export" />
          <Section label="Trips">{null}</Section>
        </>
      ) : (
        <Empty
          icon="wallet"
          title="No budgets yet"
          text="Give a layover its per diem, and see what’s left as you spend."
        >
          <Button kind={next ? 'outline' : 'main'} label="New budget" onPress={addBudget} />
        </Empty>
      )}
    </Column>
  );
  return (
    <Screen
      title="Budgets"
      scroll={false}
      actions={<IconButton icon="plus" label="Add a budget" onPress={addBudget} />}
    >
      {budgets && (
        <FlashList
          data={budgets}
          keyExtractor={({ id }) => id}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <Column style={{ paddingTop: 10 }}>
              <TripBudgetCard budget={item} />
            </Column>
          )}
          onEndReached={() => budgets.length === count && setCount(2 * count)}
        />
      )}
    </Screen>
  );
}
