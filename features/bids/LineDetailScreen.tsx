import { useLocalSearchParams } from 'expo-router';
import { Button, Card, Column, Empty, Fact, HeroCard, Notice, Row, Screen, Section, Tag, Text } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { DAY_UNKNOWN } from '@/lib/bids/line';
import { counted, dotted } from '@/lib/text';
import { dayText, monthText, spanText, widenSpan } from '@/lib/time';
import type { Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';
import { useSettings } from '@/stores/settings';
import { findClashes, type Clash } from './clashes';
import { LineTags } from './LineCard';
import { LineNote } from './LineNote';
import { DayByDay, LineCalendar } from './LinePattern';
import { periodOf } from './packageStore';
import { loadLine } from './planStore';
import { useBid } from './useBid';
import { measuresOf } from './view';
import { hoursText, layoversText } from './wording';

const CARRY_OVER_DAYS = 10;
const CLOCK_NAMES = { local: 'local times', utc: 'times in UTC' };

async function loadDetail(db: Reader, id: string) {
  const found = await loadLine(db, id);
  return (
    found && { ...found, schedule: await periodsAround(db, widenSpan(periodOf(found.bidPackage), CARRY_OVER_DAYS)) }
  );
}

function ClashNotice({ title, clashes }: { title: string; clashes: Clash[] }) {
  const text = clashes.map(({ date, duty }) => dotted(dayText(date), duty)).join('\n');
  return text ? <Notice tone="warning" title={title} text={text} /> : null;
}

function LineDetail({ line, bidPackage, rank, note, schedule }: NonNullable<Awaited<ReturnType<typeof loadDetail>>>) {
  const { toggleStar } = useBid(bidPackage.id);
  const period = periodOf(bidPackage);
  const clashes = findClashes(line, period, schedule, useSettings());
  const { creditPerDay, weekendsOff, longestBreak } = measuresOf(line, period.from);
  const clock =
    line.pattern.some(({ report, depTime }) => report ?? depTime) &&
    (bidPackage.clock ? CLOCK_NAMES[bidPackage.clock] : 'times as printed');
  const withdrawn = line.revision === 'withdrawn';
  return (
    <Screen
      title={`Line ${line.lineNo}`}
      subtitle={monthText(bidPackage.month)}
      footer={
        !withdrawn && (
          <Button
            icon="star"
            kind={rank ? 'outline' : 'main'}
            label={rank ? 'Remove from bid' : 'Add to bid'}
            onPress={() => toggleStar(line, rank)}
          />
        )
      }
    >
      <Column>
        <HeroCard>
          <Row wrap gap={6}>
            <Tag tone={rank ? 'lime' : 'plain'} label={rank ? `Choice ${rank}` : 'Not in your bid'} />
            <LineTags line={line} />
          </Row>
          <Row wrap style={{ columnGap: 32 }}>
            {Object.entries({ Credit: hoursText(line.creditMinutes), 'Days off': line.daysOff ?? '–' }).map(
              ([label, value]) => (
                <Column key={label} gap={0}>
                  <Text variant="hero" colour="accent">
                    {value}
                  </Text>
                  <Text variant="label" colour="soft">
                    {label}
                  </Text>
                </Column>
              ),
            )}
          </Row>
          <Text variant="support" colour="soft">
            {layoversText(line)}
          </Text>
        </HeroCard>
        {withdrawn && (
          <Notice tone="warning" text="The latest package no longer has this line, so it’s left out of your bid." />
        )}
        {line.revision === 'changed' && <Notice tone="warning" title="Changed by a reissue" text={line.changes} />}
        {line.warnings.length > 0 && (
          <Notice tone="warning" title={`Check page ${line.page} of the PDF`} text={line.warnings.join(' ')} />
        )}
        <ClashNotice title="Clashes with your schedule" clashes={clashes.filter(({ certain }) => certain)} />
        <ClashNotice title="May clash with your schedule" clashes={clashes.filter(({ certain }) => !certain)} />
      </Column>
      <Section label={spanText(period)}>
        <LineCalendar line={line} period={period} clashes={clashes} />
        {line.days.includes(DAY_UNKNOWN) && (
          <Notice
            text={`A day marked ? may be working or off: the package’s text doesn’t say. See page ${line.page} of the PDF.`}
          />
        )}
      </Section>
      <LineNote lineId={line.id} note={note} />
      <Card>
        <Fact label="Credit per working day" value={hoursText(creditPerDay)} />
        <Fact label="Weekends off" value={String(weekendsOff ?? '–')} />
        <Fact label="Longest break" value={longestBreak === null ? '–' : counted(longestBreak, 'day')} />
        <Fact label="Block" value={hoursText(line.blockMinutes)} />
        <Fact label="Time away from base" value={hoursText(line.awayMinutes)} />
        <Fact label="Page of the PDF" value={String(line.page)} />
      </Card>
      {line.pattern.length > 0 && (
        <Section label={dotted('Day by day', clock)}>
          <DayByDay line={line} period={period} />
        </Section>
      )}
    </Screen>
  );
}

export function LineDetailScreen() {
  const detail = useLiveQuery(loadDetail, String(useLocalSearchParams().id));
  return (
    <ProOnly>
      {detail ? (
        <LineDetail {...detail} />
      ) : (
        <Screen title="Line">
          {detail === null && (
            <Empty
              icon="sort-amount-down"
              title="This line is gone"
              text="Its package was deleted or reissued without it."
            />
          )}
        </Screen>
      )}
    </ProOnly>
  );
}
