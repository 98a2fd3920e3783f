import { router } from 'expo-router';
import { Button, Card, Column, HeroCard, IconButton, ItemRow, Meter, Row, Text } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { cityOf } from '@/lib/airports';
import type { Layover } from '@/lib/duty';
import { amountText, moneyText, subtract } from '@/lib/money';
import { counted, dotted } from '@/lib/text';
import { spanText } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { balanceOf, type Budget } from './rules';
import { budgetOfLayover } from './store';
import { calendarAt } from './values';

const openBudget = ({ id }: Budget) => router.push(`/budgets/${id}`);

export const addExpense = ({ id }: Budget) => router.push(`/budgets/${id}/expense`);

const startBudget = ({ inbound }: Layover) =>
  router.push({ pathname: '/budgets/new', params: { duty: inbound.last.id } });

/** "3 Mar – 4 Mar 2027". */
export function useTripDates({ iata, startAt, endAt }: Pick<Budget, 'iata' | 'startAt' | 'endAt'>): string {
  const { dateOf } = calendarAt(
    iata,
    useSettings(({ airportZones }) => airportZones),
  );
  const to = dateOf(endAt ?? startAt);
  return `${endAt ? '' : 'From '}${spanText({ from: dateOf(startAt), to })} ${to.slice(0, 4)}`;
}

function standingOf(budget: Budget) {
  const { allowance, currency } = budget;
  const { spent, remaining, overspent } = balanceOf(budget);
  return {
    spent,
    remaining,
    overspent,
    colour: overspent ? 'danger' : 'accent',
    share: Number(spent) / Number(allowance) || 0,
    words: overspent
      ? `Overspent by ${moneyText(subtract(spent, allowance), currency)}`
      : `${moneyText(remaining, currency)} left`,
  } as const;
}

export function RemainingCard({ budget }: { budget: Budget }) {
  const { allowance, currency } = budget;
  const { spent, remaining, overspent, colour, share, words } = standingOf(budget);
  return (
    <HeroCard>
      <Column gap={4}>
        <Text variant="label" colour="faint">
          Remaining
        </Text>
        <Text variant={remaining.length > 7 ? 'title' : 'hero'} colour={colour}>
          {amountText(remaining, currency)} <Text variant="heading">{currency}</Text>
        </Text>
        {overspent && (
          <Text variant="strong" colour="danger">
            {words}
          </Text>
        )}
      </Column>
      <Meter label="Allowance spent" share={share} colour={colour} />
      <Text variant="support" colour="soft">
        {amountText(spent, currency)} spent of {moneyText(allowance, currency)}
      </Text>
    </HeroCard>
  );
}

export function TripBudgetCard({ budget }: { budget: Budget }) {
  const { colour, share, words } = standingOf(budget);
  return (
    <Card onPress={() => openBudget(budget)} gap={10}>
      <Column gap={2}>
        <Text variant="heading">{cityOf(budget.iata)}</Text>
        <Text variant="support" colour="soft">
          {dotted(useTripDates(budget), counted(budget.expenses.length, 'expense'))}
        </Text>
      </Column>
      <Meter label="Allowance spent" share={share} colour={colour} />
      <Row spread wrap gap={4}>
        <Text variant="compact" colour={colour}>
          {words}
        </Text>
        <Text variant="support" colour="soft">
          Allowance {moneyText(budget.allowance, budget.currency)}
        </Text>
      </Row>
    </Card>
  );
}

export function UnbudgetedCard({ layover }: { layover: Layover }) {
  return (
    <Card style={{ paddingVertical: 8 }}>
      <ItemRow title={cityOf(layover.iata)} detail={useTripDates(layover)}>
        <Button small label="Set budget" onPress={() => startBudget(layover)} />
      </ItemRow>
    </Card>
  );
}

/** A layover's budget as a row of a card, with the next expense one tap away. */
export function LayoverBudgetRow({ layover }: { layover: Layover }) {
  const budget = useLiveQuery(budgetOfLayover, layover);
  if (budget === undefined) return <ItemRow icon="wallet" title="Budget" />;
  if (!budget)
    return (
      <ItemRow icon="wallet" title="Set a budget" detail="Track your per diem" onPress={() => startBudget(layover)} />
    );
  const { overspent, words } = standingOf(budget);
  return (
    <Row gap={6}>
      <Column grow>
        <ItemRow
          icon="wallet"
          title={words}
          colour={overspent ? 'danger' : undefined}
          detail={`Allowance ${amountText(budget.allowance, budget.currency)}`}
          onPress={() => openBudget(budget)}
        />
      </Column>
      <IconButton icon="plus" label="Add expense" onPress={() => addExpense(budget)} />
    </Row>
  );
}
