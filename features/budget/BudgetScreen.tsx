import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import {
  Button,
  Card,
  Column,
  Empty,
  Fact,
  IconButton,
  IconTile,
  Meter,
  Row,
  Screen,
  Section,
  Text,
  useListPadding,
  type IconName,
} from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { moneyText } from '@/lib/money';
import { counted, dotted } from '@/lib/text';
import { dayText } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { addExpense, RemainingCard, useTripDates } from './BudgetCards';
import { ExportLink } from './ExportScreen';
import { balanceOf, CATEGORY_NAMES, costIn, type Budget, type Category, type Expense } from './rules';
import { calendarAt } from './values';
import { WithBudget } from './WithBudget';

const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'restaurant',
  transport: 'bus',
  shopping: 'shopping-bag',
  other: 'ticket',
};

function ExpenseCard({ budget, expense }: { budget: Budget; expense: Expense }) {
  const airportZones = useSettings((settings) => settings.airportZones);
  const { id, amount, currency, category, note, at } = expense;
  return (
    <Card
      style={{ marginTop: 8, padding: 12 }}
      onPress={() => router.push({ pathname: `/budgets/${budget.id}/expense`, params: { expense: id } })}
    >
      <Row>
        <IconTile icon={CATEGORY_ICONS[category]} />
        <Column grow gap={1}>
          <Text variant="strong" numberOfLines={2}>
            {note || CATEGORY_NAMES[category]}
          </Text>
          <Text variant="support" colour="soft">
            {dotted(
              dayText(calendarAt(budget.iata, airportZones).dateOf(at), 'brief'),
              note && CATEGORY_NAMES[category],
            )}
          </Text>
        </Column>
        <Column gap={1} align="flex-end">
          <Text variant="action">{moneyText(costIn(budget.currency, expense), budget.currency)}</Text>
          {currency !== budget.currency && (
            <Text variant="support" colour="soft">
              {moneyText(amount, currency)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function Breakdown({ budget }: { budget: Budget }) {
  const balance = balanceOf(budget);
  return (
    <Section label="By category">
      <Card gap={14}>
        {balance.byCategory.map(({ category, spent }) => (
          <Column key={category} gap={6}>
            <Fact label={CATEGORY_NAMES[category]} value={moneyText(spent, budget.currency)} />
            <Meter label={`Share of ${category}`} share={Number(spent) / Number(balance.spent)} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function TripBudget({ budget }: { budget: Budget }) {
  const { id, iata, expenses } = budget;
  const header = (
    <Column gap={20}>
      <RemainingCard budget={budget} />
      {expenses.length > 0 ? (
        <>
          <Breakdown budget={budget} />
          <Section label={counted(expenses.length, 'expense')}>{null}</Section>
        </>
      ) : (
        <Empty icon="restaurant" title="Nothing spent yet" text="Add each expense as you pay, in any currency." />
      )}
    </Column>
  );
  return (
    <Screen
      title={cityOf(iata)}
      subtitle={useTripDates(budget)}
      scroll={false}
      actions={<IconButton icon="pen" label="Edit budget" onPress={() => router.push(`/budgets/${id}/edit`)} />}
      footer={<Button icon="plus" label="Add expense" onPress={() => addExpense(budget)} />}
    >
      <FlashList
        data={expenses}
        keyExtractor={(expense) => expense.id}
        contentContainerStyle={useListPadding()}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item }) => <ExpenseCard budget={budget} expense={item} />}
        ListFooterComponent={
          expenses.length > 0 ? <ExportLink title="Export this trip" href={`/budgets/${id}/export`} /> : null
        }
        ListFooterComponentStyle={{ paddingTop: 20 }}
      />
    </Screen>
  );
}

export function BudgetScreen() {
  return <WithBudget>{(budget) => <TripBudget budget={budget} />}</WithBudget>;
}
