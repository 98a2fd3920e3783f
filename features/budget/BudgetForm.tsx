import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormAirport, FormDate } from '@/components/forms';
import { Button, Column, goBack, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { currenciesAt } from '@/lib/countries';
import { decimalsOf, typeable } from '@/lib/money';
import { dotted } from '@/lib/text';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { useTripDates } from './BudgetCards';
import { CurrencyChoice } from './CurrencyChoice';
import { FormAmount } from './FormAmount';
import type { Budget } from './rules';
import { budgetAfterDuty, deleteBudget, saveBudget } from './store';
import { budgetFormSchema, calendarAt } from './values';
import { WithBudget } from './WithBudget';

/** Not midnight, which some clock changes skip. */
const FIRST_MINUTE = 60;
const LAST_MINUTE = 24 * 60 - 1;
const BLANK: Budget = {
  id: '',
  iata: '',
  dutyId: null,
  currency: '',
  allowance: '',
  startAt: 0,
  endAt: 0,
  expenses: [],
};

function BudgetForm({ budget }: { budget: Budget }) {
  const { database, haptic } = useServices();
  const airportZones = useSettings((settings) => settings.airportZones);
  const today = useToday();
  const dates = useTripDates(budget);
  const dayOf = (at: number) => (budget.iata ? calendarAt(budget.iata, airportZones).dateOf(at) : today);
  const { control, formState, handleSubmit, setValue, getFieldState } = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: {
      iata: budget.iata,
      from: dayOf(budget.startAt),
      to: dayOf(budget.endAt ?? budget.startAt),
      allowance: typeable(budget.allowance, decimalsOf(budget.currency)),
      currency: budget.currency,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [iata, currency] = useWatch({ control, name: ['iata', 'currency'] });
  const hasExpenses = budget.expenses.length > 0;

  useEffect(() => {
    const [local] = currenciesAt(iata);
    if (local && !budget.iata && !getFieldState('currency').isTouched)
      setValue('currency', local, { shouldValidate: true });
  }, [iata, budget.iata, getFieldState, setValue]);

  async function save({ from, to, ...typed }: z.output<typeof budgetFormSchema>) {
    const { instantOf } = calendarAt(typed.iata, airportZones);
    const times = !budget.dutyId && { startAt: instantOf(from, FIRST_MINUTE), endAt: instantOf(to, LAST_MINUTE) };
    const id = await saveBudget(database, { ...budget, ...typed, ...times });
    haptic('success');
    allowLeaving();
    if (budget.id) goBack();
    else router.replace(`/budgets/${id}`);
  }

  async function remove() {
    showToast('Budget deleted', await deleteBudget(database, budget));
    allowLeaving();
    // Past the budget's own screen too.
    if (router.canDismiss()) router.dismiss(2);
    else router.replace('/budgets');
  }

  return (
    <Screen
      title={budget.id ? 'Edit budget' : 'New budget'}
      subtitle={budget.dutyId ? dotted(cityOf(budget.iata), dates) : undefined}
      footer={<Button label="Save budget" onPress={handleSubmit(save, () => haptic('error'))} />}
    >
      {!budget.dutyId && (
        <Column>
          <FormAirport control={control} name="iata" label="Destination" />
          <FormDate control={control} name="from" label="First day" />
          <FormDate control={control} name="to" label="Last day" />
        </Column>
      )}
      <Column>
        <FormAmount
          control={control}
          name="allowance"
          label="Allowance"
          decimals={decimalsOf(currency)}
          unit={currency}
          autoFocus={Boolean(budget.dutyId) && !budget.allowance}
          hint={
            hasExpenses
              ? `It stays in ${currency}, because its expenses are counted in ${currency}.`
              : 'Your per diem for the whole layover.'
          }
        />
        {!hasExpenses && (
          <CurrencyChoice
            iata={iata}
            budgetCurrency={budget.currency}
            value={currency}
            error={formState.errors.currency?.message}
            onChange={(code) =>
              setValue('currency', code, { shouldDirty: true, shouldTouch: true, shouldValidate: true })
            }
          />
        )}
      </Column>
      {budget.id ? <Button kind="quietDestroy" icon="trash-alt" label="Delete budget" onPress={remove} /> : null}
    </Screen>
  );
}

/** For the layover after `?duty=`, or else for a place and dates that the user gives. */
export function NewBudgetScreen() {
  const { duty = '' } = useLocalSearchParams<{ duty?: string }>();
  const baseIata = useSettings((settings) => settings.baseIata);
  const draft = useLiveQuery(budgetAfterDuty, duty, baseIata);
  return draft === undefined ? <Screen title="New budget" /> : <BudgetForm budget={draft ?? BLANK} />;
}

export function EditBudgetScreen() {
  return <WithBudget>{(budget) => <BudgetForm budget={budget} />}</WithBudget>;
}
