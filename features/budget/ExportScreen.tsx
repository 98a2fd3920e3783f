import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormDate } from '@/components/forms';
import { Button, ItemRow, ListCard, Screen, Section, Segments, Text } from '@/components/ui';
import { ProLock, ProOnly } from '@/features/pro';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { monthOf, monthSpan } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { TripBudgetCard } from './BudgetCards';
import type { Budget } from './rules';
import { budgetsSpentIn } from './store';
import { calendarAt, exportFormSchema } from './values';
import { WithBudget } from './WithBudget';

export function ExportLink({ title, href }: { title: string; href: string }) {
  return (
    <ListCard>
      <ItemRow icon="export" title={title} detail="CSV for a spreadsheet" onPress={() => router.push(href)}>
        <ProLock />
      </ItemRow>
    </ListCard>
  );
}

/** Exports one trip, or without one a range of dates. */
function ExportForm({ trip }: { trip?: Budget }) {
  const { database, files } = useServices();
  const airportZones = useSettings((settings) => settings.airportZones);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { ...monthSpan(monthOf(useToday())), decimalComma: (0.5).toLocaleString().includes(',') },
  });

  async function share({ decimalComma, ...span }: z.output<typeof exportFormSchema>) {
    const { expensesCsv }: typeof import('./csvFile') = require('./csvFile');
    const text = trip
      ? expensesCsv([trip], { airportZones, decimalComma })
      : expensesCsv(await budgetsSpentIn(database, span), { airportZones, decimalComma, only: span });
    if (!text) throw new Error(trip ? 'This trip has no expenses.' : 'There are no expenses on those dates.');
    const subject = trip
      ? [trip.iata, calendarAt(trip.iata, airportZones).dateOf(trip.startAt)]
      : [span.from, 'to', span.to];
    await files.share({ name: `expenses-${subject.join('-')}.csv`, mimeType: 'text/csv', text });
  }

  return (
    <Screen title="Export expenses" footer={<Button icon="export" label="Export CSV" onPress={handleSubmit(share)} />}>
      {trip ? (
        <TripBudgetCard budget={trip} />
      ) : (
        <Section label="Dates">
          <FormDate control={control} name="from" label="First day" />
          <FormDate control={control} name="to" label="Last day" />
        </Section>
      )}
      <Section label="Your spreadsheet writes">
        <Segments
          label="Decimal mark"
          options={[
            { value: false, label: '12.50' },
            { value: true, label: '12,50' },
          ]}
          value={useWatch({ control, name: 'decimalComma' })}
          onChange={(value) => setValue('decimalComma', value)}
        />
        <Text variant="support" colour="soft">
          Each expense is a row, with its date, city, category, note, amount, rate and cost in the budget’s currency.
        </Text>
      </Section>
    </Screen>
  );
}

export function ExportDatesScreen() {
  return (
    <ProOnly>
      <ExportForm />
    </ProOnly>
  );
}

export function ExportTripScreen() {
  return (
    <ProOnly>
      <WithBudget>{(budget) => <ExportForm trip={budget} />}</WithBudget>
    </ProOnly>
  );
}
