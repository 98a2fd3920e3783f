import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormDate, FormText } from '@/components/forms';
import { Button, Chips, Column, goBack, Notice, Screen, Section, Segments } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { currenciesAt } from '@/lib/countries';
import { decimalsOf, exchange, moneyText, RATE_DECIMALS, typeable } from '@/lib/money';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { CurrencyChoice } from './CurrencyChoice';
import { FormAmount } from './FormAmount';
import { CATEGORIES, CATEGORY_NAMES, type Budget, type Expense } from './rules';
import { deleteExpense, lastRate, saveExpense } from './store';
import { calendarAt, expenseFormSchema, rateValues } from './values';
import { WithBudget } from './WithBudget';

const NOON = 12 * 60;
const EDITED = { shouldDirty: true };
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

function ExpenseForm({ budget, expense }: { budget: Budget; expense: Expense }) {
  const { database, haptic } = useServices();
  const airportZones = useSettings((settings) => settings.airportZones);
  const { dateOf, instantOf } = calendarAt(budget.iata, airportZones);
  const schema = expenseFormSchema(budget.currency);
  const { control, formState, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: typeable(expense.amount, decimalsOf(expense.currency)),
      currency: expense.currency,
      ...rateValues(expense.rateToBudget),
      category: expense.category,
      note: expense.note,
      date: dateOf(expense.at),
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [currency, inverted, category] = useWatch({ control, name: ['currency', 'inverted', 'category'] });
  const { data: complete } = schema.safeParse(useWatch({ control }));
  const [priced, priceIn] = inverted ? [budget.currency, currency] : [currency, budget.currency];

  async function changeCurrency(next: string) {
    const last = rateValues(await lastRate(database, next, budget.currency));
    setValue('currency', next, EDITED);
    setValue('rate', last.rate);
    setValue('inverted', last.inverted);
    clearErrors();
  }

  function turnRate(next: boolean) {
    // The same digits the other way round would be a wrong rate.
    if (next !== inverted) setValue('rate', '');
    setValue('inverted', next, EDITED);
  }

  function leave(message: string, undo?: () => Promise<unknown>) {
    showToast(message, undo);
    allowLeaving();
    goBack();
  }

  async function save({ date, ...typed }: z.output<typeof schema>) {
    const at = date === dateOf(expense.at) ? expense.at : instantOf(date, NOON);
    await saveExpense(database, budget, { ...expense, ...typed, at });
    haptic('success');
    leave('Expense saved');
  }

  return (
    <Screen
      title={expense.id ? 'Edit expense' : 'New expense'}
      subtitle={cityOf(budget.iata)}
      footer={<Button label="Save expense" onPress={handleSubmit(save, () => haptic('error'))} />}
    >
      <Column>
        <FormAmount
          control={control}
          name="amount"
          label="Amount"
          decimals={decimalsOf(currency)}
          unit={currency}
          autoFocus={!expense.id}
        />
        <CurrencyChoice
          iata={budget.iata}
          budgetCurrency={budget.currency}
          value={currency}
          onChange={changeCurrency}
        />
      </Column>
      {currency !== budget.currency && (
        <Section label="Exchange rate">
          <Segments
            label="Which way round"
            options={[
              { value: false, label: `${currency} → ${budget.currency}` },
              { value: true, label: `${budget.currency} → ${currency}` },
            ]}
            value={inverted}
            onChange={turnRate}
          />
          <FormAmount control={control} name="rate" label={`1 ${priced} is`} decimals={RATE_DECIMALS} unit={priceIn} />
          {complete && (
            <Notice
              icon="wallet"
              text={`${moneyText(complete.amount, currency)} counts as ${moneyText(exchange(complete.amount, complete.rateToBudget, budget.currency), budget.currency)}`}
            />
          )}
        </Section>
      )}
      <Section label="What for">
        <Chips
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => setValue('category', value, EDITED)}
        />
        <FormText control={control} name="note" label="Note" placeholder="Optional" maxLength={200} />
        <FormDate control={control} name="date" label="Date" />
      </Section>
      {expense.id ? (
        <Button
          kind="quietDestroy"
          icon="trash-alt"
          label="Delete expense"
          onPress={async () => leave('Expense deleted', await deleteExpense(database, expense))}
        />
      ) : null}
    </Screen>
  );
}

/** Starts in the local currency at the last rate used. A receipt entered after the trip is dated on its last day. */
function NewExpense({ budget }: { budget: Budget }) {
  const [currency = budget.currency] = currenciesAt(budget.iata);
  const rateToBudget = useLiveQuery(lastRate, currency, budget.currency);
  const at = Math.min(useNow(), budget.endAt ?? Infinity);
  if (rateToBudget === undefined) return <Screen title="New expense" />;
  return (
    <ExpenseForm
      budget={budget}
      expense={{ id: '', budgetId: budget.id, amount: '', currency, rateToBudget, category: 'food', note: '', at }}
    />
  );
}

/** Edits `?expense=`, or else adds one. */
export function ExpenseScreen() {
  const params = useLocalSearchParams<{ expense?: string }>();
  return (
    <WithBudget>
      {(budget) => {
        const expense = budget.expenses.find(({ id }) => id === params.expense);
        return expense ? <ExpenseForm budget={budget} expense={expense} /> : <NewExpense budget={budget} />;
      }}
    </WithBudget>
  );
}
