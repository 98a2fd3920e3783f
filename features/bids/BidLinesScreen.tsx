import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import {
  Button,
  Chips,
  Column,
  Empty,
  IconButton,
  Row,
  Screen,
  SearchField,
  Text,
  useListPadding,
} from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { counted, dotted, fold } from '@/lib/text';
import { monthText } from '@/lib/time';
import { attempt, showToast } from '@/stores/feedback';
import { LineCard } from './LineCard';
import { LineFilterSheet } from './LineFilterSheet';
import { PackagesSheet } from './PackagesSheet';
import { periodOf, saveView } from './packageStore';
import { adding, type Bidding, type ListedLine } from './planStore';
import { useBid } from './useBid';
import { applyView, filterCount, MEASURES, NO_FILTERS, viewSchema, type LineView } from './view';
import { WithBidding } from './WithBidding';
import { MEASURE_WORDS } from './wording';

const SORTS = [
  { value: null, label: 'Line order' },
  ...MEASURES.map((value) => ({ value, label: MEASURE_WORDS[value].name })),
];

function Lines({ bidPackage, lines, bid }: Bidding) {
  const { database } = useServices();
  const { change, toggleStar } = useBid(bidPackage.id);
  const [view, setView] = useState(() => viewSchema.parse({ ...JSON.parse(bidPackage.view) }));
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<'filter' | 'packages'>();
  const list = useRef<FlashListRef<ListedLine>>(null);

  const ranks = new Map(bid.map(({ line, rank }) => [line.id, rank]));
  const typed = fold(search.trim());
  const shown = applyView(lines, view, bidPackage.periodStart, ranks).filter(({ lineNo }) => lineNo.includes(typed));
  const unstarred = shown.map(({ id }) => id).filter((id) => !ranks.has(id));
  const filters = filterCount(view);
  const count = `${shown.length} of ${lines.length}`;
  const closeSheet = () => setSheet(undefined);

  function changeView(changes: Partial<LineView>) {
    const next = { ...view, ...changes };
    setView(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
    void attempt(() => saveView(database, bidPackage.id, next));
  }

  async function addShown() {
    await change(adding(unstarred));
    showToast(`${counted(unstarred.length, 'line')} added to your bid`, () =>
      change((ids) => ids.filter((id) => !unstarred.includes(id))),
    );
  }

  function showAll() {
    setSearch('');
    changeView(NO_FILTERS);
  }

  return (
    <Screen
      scroll={false}
      title="Bid lines"
      subtitle={dotted(monthText(bidPackage.month), count)}
      actions={<IconButton icon="layer-group" label="Packages" onPress={() => setSheet('packages')} />}
      pinned={
        <>
          <Row gap={8}>
            <Column grow>
              <SearchField label="Line number" value={search} onChangeText={setSearch} />
            </Column>
            <Button
              small
              icon="filter"
              kind={filters > 0 ? 'solid' : 'outline'}
              label={dotted('Filter', filters > 0 && String(filters))}
              onPress={() => setSheet('filter')}
            />
          </Row>
          <Chips
            scroll
            label="Sort by"
            options={SORTS}
            value={view.sort}
            onChange={(sort) => changeView({ sort, lowestFirst: false })}
          />
        </>
      }
      footer={
        <Button
          label={dotted('Bid plan', bid.length > 0 && counted(bid.length, 'line'))}
          onPress={() => router.push('/bids/plan')}
        />
      }
    >
      <FlashList
        ref={list}
        data={shown}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
        ListHeaderComponent={
          shown.length > 0 ? (
            <Column gap={0} style={{ marginTop: -8 }}>
              <Text variant="caption" colour="soft">
                Working days are green, weekends underlined.
              </Text>
              <Row spread wrap gap={0} style={{ marginHorizontal: -18 }}>
                <Button
                  small
                  kind="quiet"
                  icon="star"
                  label="Add all shown"
                  disabled={unstarred.length === 0}
                  onPress={addShown}
                />
                {view.sort && (
                  <Button
                    small
                    kind="quiet"
                    icon={view.lowestFirst ? 'angle-up' : 'angle-down'}
                    label={view.lowestFirst ? 'Least first' : 'Most first'}
                    onPress={() => changeView({ lowestFirst: !view.lowestFirst })}
                  />
                )}
              </Row>
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <Empty
            icon="filter"
            title="No line matches"
            text="Loosen a filter to see more. What the package doesn’t print never counts as a match."
          >
            <Button kind="outline" label="Show all lines" onPress={showAll} />
          </Empty>
        }
        renderItem={({ item }) => (
          <LineCard
            line={item}
            from={bidPackage.periodStart}
            rank={ranks.get(item.id)}
            sort={view.sort}
            onStar={() => toggleStar(item, ranks.get(item.id))}
          />
        )}
      />
      {sheet === 'filter' && (
        <LineFilterSheet
          lines={lines}
          period={periodOf(bidPackage)}
          view={view}
          count={count}
          onChange={changeView}
          onClose={closeSheet}
        />
      )}
      {sheet === 'packages' && <PackagesSheet openId={bidPackage.id} onClose={closeSheet} />}
    </Screen>
  );
}

export const BidLinesScreen = () => <WithBidding title="Bid lines" screen={Lines} />;
