import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Column, Divider, Empty, Icon, ListCard, Row, Tap, Text, useListPadding } from '@/components/ui';
import { ProLock, useIsPro } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { groupBy } from '@/lib/lists';
import { counted, dotted } from '@/lib/text';
import type { Reader } from '@/services/db';
import { isProManual } from '../manual';
import { RichText } from '../reading/RichText';
import { headingSpans, spanText } from '../reading/spans';
import { searchManuals, type FoundManual } from './searchManuals';
import { snippetOf } from './snippet';
import { hitFinder, type HitFinder } from './terms';

/** Categories come in the order of their best manual, each named over its first. */
async function loadResults(db: Reader, query: string) {
  const groups = groupBy(await searchManuals(db, query), ({ manual }) => manual.category);
  const results = [...groups.values()].flatMap((group) =>
    group.map((found, index) => ({ ...found, leadsCategory: index === 0 })),
  );
  return { query, results };
}

interface FoundCardProps extends FoundManual {
  leadsCategory: boolean;
  query: string;
  findHits: HitFinder;
}

const FoundCard = memo(function FoundCard(props: FoundCardProps) {
  const { manual, passages, placeCount, leadsCategory, query, findHits } = props;
  const open = (at?: number) =>
    router.push({ pathname: `/manual/${manual.id}`, params: at ? { at, find: query } : undefined });
  const namedInTitle = findHits(manual.title).length > 0;
  return (
    <Column style={{ paddingBottom: 8 }}>
      {leadsCategory && (
        <Text variant="label" colour="soft" role="heading" aria-level={2} style={{ paddingTop: 10 }}>
          {manual.category}
        </Text>
      )}
      <ListCard>
        <Tap onPress={() => open(namedInTitle ? undefined : passages[0]?.id)} style={{ paddingVertical: 10 }}>
          <Row gap={6}>
            <RichText grow variant="heading" spans={[{ text: manual.title }]} findHits={findHits} />
            {placeCount > passages.length && (
              <Text variant="support" colour="soft">
                {counted(placeCount, 'place')}
              </Text>
            )}
            {isProManual(manual) && <ProLock />}
            <Icon name="angle-right-b" size={18} colour="faint" />
          </Row>
        </Tap>
        {passages.map((passage, index) => {
          const section = spanText(headingSpans(passage.section, manual.format));
          const place = dotted(passage.page !== null && `Page ${passage.page}`, section);
          const snippet = snippetOf(passage, manual.format, findHits);
          return (
            <Column key={index} gap={0}>
              <Divider />
              <Tap onPress={() => open(passage.id)} style={{ paddingVertical: 10, gap: 2 }}>
                {place ? (
                  <RichText variant="compact" numberOfLines={2} spans={[{ text: place }]} findHits={findHits} />
                ) : null}
                <RichText
                  variant="support"
                  colour="soft"
                  numberOfLines={2}
                  spans={[{ text: snippet }]}
                  findHits={findHits}
                />
              </Tap>
            </Column>
          );
        })}
      </ListCard>
    </Column>
  );
});

export function ManualResults({ query }: { query: string }) {
  const padding = useListPadding('tab');
  const isPro = useIsPro();
  const loaded = useLiveQuery(loadResults, query);
  const answered = loaded?.query ?? '';
  const findHits = useMemo(() => hitFinder(answered), [answered]);
  if (!loaded) return null;
  return (
    <FlashList
      // Each search starts at the top.
      key={answered}
      data={loaded.results}
      keyExtractor={({ manual }) => manual.id}
      renderItem={({ item }) => <FoundCard {...item} query={answered} findHits={findHits} />}
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <Empty
          icon="search"
          title="Nothing found"
          text={`Try fewer words, or just the start of one.${isPro ? '' : ' Locked documents are searched by title only.'}`}
        />
      }
    />
  );
}
