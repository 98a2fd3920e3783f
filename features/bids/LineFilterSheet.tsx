import { useState } from 'react';
import {
  Button,
  Chip,
  Column,
  MonthGrid,
  Notice,
  Row,
  Section,
  Segments,
  Sheet,
  Tap,
  Text,
  TextField,
} from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { DAY_OFF, LINE_KINDS } from '@/lib/bids/line';
import { distinct } from '@/lib/lists';
import { dotted } from '@/lib/text';
import { dayText, spanText, type DateKey, type DateSpan } from '@/lib/time';
import { RADIUS, usePalette } from '@/theme';
import type { ListedLine } from './planStore';
import { filterCount, NO_FILTERS, type LineView } from './view';
import { KIND_NAMES } from './wording';

interface FilterProps {
  lines: ListedLine[];
  period: DateSpan;
  view: LineView;
  onChange(changes: Partial<LineView>): void;
}

const STARS = [
  { value: null, label: 'All' },
  { value: true, label: 'Starred' },
  { value: false, label: 'Not starred' },
];

const RANGES = [
  { name: 'Credit hours', least: 'leastHours', most: 'mostHours' },
  { name: 'Days off', least: 'leastDaysOff', most: 'mostDaysOff' },
] as const;

const toggled = <T,>(list: T[], item: T) =>
  list.includes(item) ? list.filter((one) => one !== item) : [...list, item];

function DatesOff({ lines, period, view, onChange }: FilterProps) {
  const { lime, card } = usePalette();
  if (!lines.some(({ days }) => days.includes(DAY_OFF)))
    return <Notice text="This package doesn’t print which dates are off, so its lines can’t be filtered by date." />;

  function renderDay(date: DateKey) {
    const chosen = view.datesOff.includes(date);
    return (
      <Tap
        role="checkbox"
        aria-checked={chosen}
        aria-label={dayText(date, 'long')}
        feel="select"
        onPress={() => onChange({ datesOff: toggled(view.datesOff, date) })}
      >
        <Column
          grow
          style={{
            margin: 2,
            justifyContent: 'center',
            borderRadius: RADIUS.tag,
            backgroundColor: chosen ? lime : card,
          }}
        >
          <Text variant={date.endsWith('-01') ? 'caption' : 'compact'} colour={chosen ? 'onLime' : 'ink'} centred>
            {date.endsWith('-01') ? dayText(date, 'brief') : Number(date.slice(8))}
          </Text>
        </Column>
      </Tap>
    );
  }
  return <MonthGrid span={period} renderDay={renderDay} />;
}

function Ranges({ view, onChange }: FilterProps) {
  return RANGES.map(({ name, least, most }) => (
    <Row key={name} gap={8} align="flex-start">
      {[least, most].map((end) => (
        <TextField
          key={end}
          grow
          label={`${name} ${end === least ? 'from' : 'up to'}`}
          placeholder="Any"
          inputMode="numeric"
          maxLength={3}
          value={String(view[end] ?? '')}
          onChangeText={(text) => /^\d*$/.test(text) && onChange({ [end]: text ? Number(text) : null })}
          error={
            end === most && (view[most] ?? Infinity) < (view[least] ?? 0) ? `Enter ${view[least]} or more.` : undefined
          }
        />
      ))}
    </Row>
  ));
}

function LayoverChoice({ lines, view, onChange }: FilterProps) {
  const [list, setList] = useState<'wanted' | 'avoided'>(
    view.avoided.length > view.wanted.length ? 'avoided' : 'wanted',
  );
  const other = list === 'wanted' ? 'avoided' : 'wanted';
  const airports = distinct([...lines.flatMap(({ layovers }) => layovers ?? []), ...view[list]]).sort();
  const option = (value: typeof list, name: string) => ({
    value,
    label: dotted(name, view[value].length > 0 && String(view[value].length)),
  });
  if (airports.length === 0) return null;
  return (
    <Section label="Layovers">
      <Segments
        label="Layovers"
        options={[option('wanted', 'Want any of'), option('avoided', 'Avoid')]}
        value={list}
        onChange={setList}
      />
      <Row wrap style={{ columnGap: 6, rowGap: 0 }}>
        {airports.map((iata) => (
          <Chip
            key={iata}
            toggle
            label={distinct([iata, cityOf(iata)]).join(' ')}
            chosen={view[list].includes(iata)}
            onPress={() =>
              onChange({ [list]: toggled(view[list], iata), [other]: view[other].filter((one) => one !== iata) })
            }
          />
        ))}
      </Row>
    </Section>
  );
}

/** Each choice applies at once, and the button counts the lines that are left. */
export function LineFilterSheet({ count, onClose, ...filter }: FilterProps & { count: string; onClose(): void }) {
  const { period, view, onChange } = filter;
  return (
    <Sheet
      tall
      title="Filter lines"
      onClose={onClose}
      footer={
        <Row>
          <Button kind="quiet" label="Reset" disabled={filterCount(view) === 0} onPress={() => onChange(NO_FILTERS)} />
          <Column grow aria-live="polite">
            <Button label={`Show ${count}`} onPress={onClose} />
          </Column>
        </Row>
      }
    >
      <Column gap={20}>
        <Section label={dotted('Must be off', spanText(period))}>
          <DatesOff {...filter} />
        </Section>
        <Section label="Totals">
          <Ranges {...filter} />
        </Section>
        <Section label="Kind of line">
          <Row wrap gap={6}>
            {LINE_KINDS.map((kind) => (
              <Chip
                key={kind}
                toggle
                label={KIND_NAMES[kind]}
                chosen={view.kinds.includes(kind)}
                onPress={() => onChange({ kinds: toggled(view.kinds, kind) })}
              />
            ))}
          </Row>
          <Segments label="Stars" options={STARS} value={view.starred} onChange={(starred) => onChange({ starred })} />
        </Section>
        <LayoverChoice {...filter} />
      </Column>
    </Sheet>
  );
}
