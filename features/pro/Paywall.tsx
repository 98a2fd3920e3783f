import { useState } from 'react';
import {
  Button,
  HeroCard,
  Icon,
  ListCard,
  Notice,
  OptionRow,
  Row,
  Screen,
  Section,
  Text,
  type IconName,
} from '@/components/ui';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { dotted } from '@/lib/text';
import { NEEDS_CONNECTION } from '@/services/api';
import type { Billing, BillingPlan } from '@/services/billing';
import { ask, showToast } from '@/stores/feedback';
import { EarnRows } from './EarnRows';
import { useEntitlement } from './entitlementStore';
import { PAUSED_TEXT } from './FreeDaysCard';
import { buyPlan, restorePurchase } from './purchases';
import { checkEntitlement } from './sync';
import { usePlans } from './usePlans';

const BENEFITS: [IconName, string][] = [
  ['sort-amount-down', 'Bid lines and your bid plan'],
  ['book-open', 'The full manual library'],
  ['language', 'Every phrase in 82 languages'],
  ['layer-group', 'Unlimited flashcard decks'],
  ['export', 'Budget export for spreadsheets'],
];
const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

function priceLine({ period, price, priceText }: BillingPlan, plans: BillingPlan[]): string {
  const monthly = plans.find((plan) => plan.period === 'month');
  const saving = monthly && period === 'year' ? Math.floor(100 * (1 - price / (12 * monthly.price))) : 0;
  return dotted(`${priceText} a ${period}`, saving > 0 && `save ${saving}%`);
}

function StoreButtons({ billing, plan }: { billing: Billing; plan?: BillingPlan }) {
  const { storage, haptic } = useServices();
  function welcome() {
    haptic('success');
    showToast('Pro is active');
  }
  async function subscribe() {
    if (plan && (await buyPlan(billing, storage, plan.id))) welcome();
  }
  async function restore() {
    if (await restorePurchase(billing, storage)) welcome();
    else void ask({ title: 'Nothing to restore', message: 'This store account has no active Pro subscription.' });
  }
  return (
    <>
      <Button label="Subscribe" disabled={!plan} onPress={subscribe} />
      <Button kind="quiet" label="Restore purchase" onPress={restore} />
    </>
  );
}

export function Paywall() {
  const services = useServices();
  const { billing } = services;
  const { awaitsCheck } = useEntitlement();
  const { plans, reload } = usePlans();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];
  // Nobody should be asked to pay for what they already have.
  useForeground(() => void checkEntitlement(services));

  return (
    <Screen title="Crosscheck Pro" footer={billing && <StoreButtons billing={billing} plan={chosen} />}>
      {awaitsCheck && (
        <Notice tone="warning" title={NEEDS_CONNECTION} text={PAUSED_TEXT}>
          <Button small kind="solid" label="Check again" onPress={() => checkEntitlement(services)} />
        </Notice>
      )}
      <HeroCard gap={10}>
        <Text variant="figure" role="heading" aria-level={2}>
          The whole crew kit
        </Text>
        {BENEFITS.map(([icon, text]) => (
          <Row key={icon}>
            <Icon name={icon} size={18} colour="accent" />
            <Text variant="compact" grow>
              {text}
            </Text>
          </Row>
        ))}
      </HeroCard>
      {!billing && <Notice title="Purchases are unavailable" text="You can still earn free Pro days with an invite." />}
      {plans?.length === 0 && (
        <Notice tone="warning" title={NEEDS_CONNECTION} text="The store’s plans could not be loaded.">
          <Button small kind="solid" label="Try again" onPress={reload} />
        </Notice>
      )}
      {plans && chosen && (
        <Section label="Choose a plan">
          <ListCard>
            {plans.map((plan) => (
              <OptionRow
                key={plan.id}
                role="radio"
                title={PLAN_NAMES[plan.period]}
                detail={priceLine(plan, plans)}
                checked={plan === chosen}
                onPress={() => setChosenId(plan.id)}
              />
            ))}
          </ListCard>
          <Text variant="support" colour="soft">
            Renews each {chosen.period} until you cancel in your store account. If Pro ends, nothing that you saved is
            deleted.
          </Text>
        </Section>
      )}
      <Section label="Earn it free">
        <ListCard>
          <EarnRows />
        </ListCard>
      </Section>
    </Screen>
  );
}
