import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  HeroCard,
  ListCard,
  Meter,
  Notice,
  OptionRow,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { WithPeriod } from '@/features/duties';
import { useServices } from '@/hooks/useServices';
import { fullTimeText, isSector, periodName, showTime, type DutyPeriod } from '@/lib/duty';
import { dayText } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import type { Checklist, ChecklistItem } from './checklist';
import { ReadyBadge, useChecklist } from './ChecklistRow';
import type { CrewDocument } from './documents';
import { DocumentSheet, NEW_ITEM, OwnItemSheet } from './sheets';
import { saveTick } from './store';

function Tally({ checklist: { period, items, left } }: { checklist: Checklist }) {
  const settings = useSettings();
  const { first, reportAt, date } = period;
  const count = items.filter(({ required }) => required).length;
  return (
    <HeroCard>
      <Row>
        <Text variant="hero" colour="accent" grow>
          {count - left}
          <Text variant="compact" colour="soft" style={{ letterSpacing: 0 }}>
            {` of ${count} checked`}
          </Text>
        </Text>
        {left === 0 && <ReadyBadge />}
      </Row>
      <Meter label="Required items checked" share={1 - left / count} />
      <Column gap={2}>
        <Text variant="heading">{periodName(period)}</Text>
        <Text variant="support" colour="soft">
          {reportAt
            ? `${isSector(first) ? 'Report' : 'Start'} ${fullTimeText(showTime(reportAt, first.depIata, settings))}`
            : dayText(date, 'long')}
        </Text>
      </Column>
    </HeroCard>
  );
}

function Items({ checklist }: { checklist: Checklist }) {
  const { database, haptic } = useServices();
  const [adding, setAdding] = useState(false);
  const [renewing, setRenewing] = useState<CrewDocument>();
  const { period, items, left } = checklist;

  async function toggle(item: ChecklistItem) {
    await saveTick(database, period, item, !item.done);
    if (left === 1 && item.required && !item.done) haptic('success');
  }
  const tickBox = (item: ChecklistItem) => (
    <OptionRow
      key={item.id}
      role="checkbox"
      title={item.label}
      detail={item.required ? item.detail : 'Optional'}
      colour="ink"
      checked={item.done}
      disabled={item.automatic}
      onPress={() => toggle(item)}
    />
  );

  return (
    <>
      <Tally checklist={checklist} />
      {items.map(
        (item) =>
          item.flag && (
            <Card key={item.id} gap={0} style={{ paddingBottom: 4 }}>
              <Notice tone="warning" {...item.flag}>
                {item.document && (
                  <Button small kind="solid" label="Update the date" onPress={() => setRenewing(item.document)} />
                )}
              </Notice>
              {tickBox(item)}
            </Card>
          ),
      )}
      <Section label="Before you leave">
        <ListCard>{items.filter(({ flag }) => !flag).map(tickBox)}</ListCard>
        <Button kind="quiet" icon="plus" label="Add your own item" onPress={() => setAdding(true)} />
        {isSector(period.first) && (
          <Button
            kind="outline"
            icon="postcard"
            label="Briefing notes"
            onPress={() => router.push(`/duty/${period.first.id}/briefing`)}
          />
        )}
      </Section>
      {adding && <OwnItemSheet start={NEW_ITEM} onClose={() => setAdding(false)} />}
      {renewing && <DocumentSheet start={renewing} onClose={() => setRenewing(undefined)} />}
    </>
  );
}

function PeriodChecklist({ period }: { period: DutyPeriod }) {
  const checklist = useChecklist(period);
  return (
    <Screen title="Checklist">
      {period.first.type === 'off' && <Notice icon="sun" text="A day off has no checklist." />}
      {checklist && <Items checklist={checklist} />}
    </Screen>
  );
}

export function ChecklistScreen() {
  return <WithPeriod title="Checklist">{(period) => <PeriodChecklist period={period} />}</WithPeriod>;
}
