import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import {
  Button,
  Card,
  Chips,
  Column,
  ItemRow,
  ListCard,
  Notice,
  OptionRow,
  Row,
  Screen,
  Section,
  Tag,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { DAY_OFF, LINE_KINDS, type BidPackage } from '@/lib/bids/line';
import { distinct } from '@/lib/lists';
import { counted, dotted } from '@/lib/text';
import { addMonths, monthOf, monthText, spanText, type MonthKey } from '@/lib/time';
import { LineSummary } from './LineCard';
import { earlierIssues, savePackage } from './packageStore';
import { compareIssues } from './reissue';

const FIRST_FEW = 8;
const DOTTED_NOTES = {
  decimal: 'Totals such as 75.50 were read as decimal hours (75:30).',
  minutes: 'Totals such as 75.30 were read as hours and minutes (75:30).',
};

function Findings({ label, items }: { label: string; items: { title: string; detail?: string }[] }) {
  const [shown, setShown] = useState(FIRST_FEW);
  if (items.length === 0) return null;
  return (
    <Section label={dotted(label, String(items.length))}>
      <ListCard>
        {items.slice(0, shown).map((item, index) => (
          <ItemRow key={index} {...item} />
        ))}
        {items.length > shown && <Button small kind="quiet" label="Show more" onPress={() => setShown(shown * 4)} />}
      </ListCard>
    </Section>
  );
}

interface PreviewProps {
  read: BidPackage;
  fileName: string;
  onMonth(month: MonthKey): void;
  onBack(): void;
}

export function PackagePreview({ read, fileName, onMonth, onBack }: PreviewProps) {
  const { database, haptic } = useServices();
  const thisMonth = monthOf(useToday());
  const { lines, month, period, unread, dottedHours } = read;
  const stored = useLiveQuery(earlierIssues, month);
  const issues = useMemo(
    () => stored?.map((one) => ({ ...one, ...compareIssues(one.lines, read) })) ?? [],
    [stored, read],
  );
  const [chosenId, setChosenId] = useState<string | null>();
  const earlier = issues.find(({ id, likelyReissue }) => (chosenId === undefined ? likelyReissue : id === chosenId));
  const months = distinct([month, ...[0, 1, 2].map((ahead) => addMonths(thisMonth, ahead))]).sort();

  const differences = earlier && [
    ...earlier.gone
      .filter(({ revision }) => revision !== 'withdrawn')
      .map(({ lineNo }) => ({ title: `Line ${lineNo} withdrawn` })),
    ...earlier.matches.flatMap(({ line, before, changes }) => {
      if (!before || before.revision === 'withdrawn') return { title: `Line ${line.lineNo} added` };
      return changes ? { title: `Line ${line.lineNo} changed`, detail: changes } : [];
    }),
  ];

  async function confirm() {
    await savePackage(database, read, fileName, Date.now(), earlier?.id);
    haptic('success');
    router.dismissTo('/bids');
  }

  return (
    <Screen
      title="Check package"
      onBack={onBack}
      footer={<Button label={`Import ${counted(lines.length, 'line')}`} disabled={!stored} onPress={confirm} />}
    >
      <Column>
        <Text variant="title" role="heading" aria-level={2}>
          {monthText(month)}
        </Text>
        <Row wrap gap={6}>
          {LINE_KINDS.map((kind) => {
            const { length } = lines.filter((line) => line.kind === kind);
            return (
              length > 0 && <Tag key={kind} tone={kind === 'flying' ? 'lime' : 'plain'} label={`${length} ${kind}`} />
            );
          })}
        </Row>
        <Text variant="support" colour="soft">
          {dotted(spanText(period), fileName)}. Nothing is saved yet.
        </Text>
      </Column>
      {read.monthAssumed && (
        <Column>
          <Notice tone="warning" text="This package doesn’t name its month. Check that the right one is chosen." />
          <Chips
            label="Month"
            options={months.map((value) => ({ value, label: monthText(value) }))}
            value={month}
            onChange={onMonth}
          />
        </Column>
      )}
      {issues.length > 0 && (
        <Section label="You already have this month">
          <ListCard>
            {issues.map(({ id, fileName: name }) => (
              <OptionRow
                key={id}
                role="radio"
                title={`Update ${name}`}
                detail="Keeps your ranks, stars and notes"
                checked={id === earlier?.id}
                onPress={() => setChosenId(id)}
              />
            ))}
            <OptionRow
              role="radio"
              title="Add as another package"
              detail="For another base, fleet or position"
              checked={!earlier}
              onPress={() => setChosenId(null)}
            />
          </ListCard>
          {differences?.length === 0 && <Notice tone="good" text="No line has changed." />}
        </Section>
      )}
      <Findings label="Changes" items={differences ?? []} />
      <Findings label="Not read" items={unread.map(({ page, text }) => ({ title: `Page ${page}`, detail: text }))} />
      <Findings
        label="Check against the PDF"
        items={lines.flatMap(({ lineNo, page, warnings }) =>
          warnings.length > 0 ? { title: dotted(`Line ${lineNo}`, `page ${page}`), detail: warnings.join(' ') } : [],
        )}
      />
      <Section label="The first lines, as read">
        {lines.slice(0, 2).map((line, index) => (
          <Card key={index} gap={8}>
            <LineSummary line={line} from={period.from} />
          </Card>
        ))}
        {lines.every(({ creditMinutes }) => creditMinutes === null) ? (
          <Notice text="No credit hours were found in this package, so credit stays unknown." />
        ) : (
          dottedHours && <Notice text={DOTTED_NOTES[dottedHours]} />
        )}
        {!lines.some(({ days }) => days.includes(DAY_OFF)) && (
          <Notice text="The text of this package doesn’t show which dates are off, so they stay unknown." />
        )}
      </Section>
    </Screen>
  );
}
