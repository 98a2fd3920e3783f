import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { Button, IconButton, Row, Screen, SearchField, Text } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { counted, dotted } from '@/lib/text';
import type { Reader } from '@/services/db';
import { docNoOf, isProManual, passageIdsOf, type ManualDoc } from '../manual';
import { placesIn } from '../search/postings';
import { hitFinder, LONGEST_QUERY, queryOf } from '../search/terms';
import { WithManual } from '../WithManual';
import { ContentsSheet } from './ContentsSheet';
import { ManualText } from './ManualText';

const linkSchema = z.object({ find: z.string().optional().catch(undefined), at: z.coerce.number().int().catch(0) });

const loadPlaces = async (db: Reader, docNo: number, query: string) => ({
  query,
  ids: query ? await placesIn(db, docNo, query) : [],
});

function PlaceStepper({ ids, current, onGo }: { ids: number[]; current: number; onGo(id?: number): void }) {
  const place = ids.indexOf(current) + 1;
  const total = ids.length > 0 ? counted(ids.length, 'place') : 'No match';
  return (
    <>
      <Text grow centred variant="compact" role="status">
        {place > 0 ? `${place} of ${ids.length}` : total}
      </Text>
      <IconButton
        icon="angle-up"
        label="Previous match"
        disabled={ids.length === 0}
        onPress={() => onGo(ids.findLast((id) => id < current) ?? ids.at(-1))}
      />
      <IconButton
        icon="angle-down"
        label="Next match"
        disabled={ids.length === 0}
        onPress={() => onGo(ids.find((id) => id > current) ?? ids[0])}
      />
    </>
  );
}

function ManualReader({ manual }: { manual: ManualDoc }) {
  const link = linkSchema.parse(useLocalSearchParams());
  /** Undefined while the search bar is closed. */
  const [query, setQuery] = useState(link.find);
  const [showsContents, setShowsContents] = useState(false);
  const [jump, setJump] = useState({
    to: docNoOf(link.at) === manual.docNo ? link.at : passageIdsOf(manual.docNo)[0],
    atHit: link.at > 0,
    count: 0,
  });
  const jumpTo = (to?: number, atHit = true) => to && setJump({ to, atHit, count: jump.count + 1 });

  const places = useLiveQuery(loadPlaces, manual.docNo, queryOf(query ?? ''));
  const [answered, setAnswered] = useState(queryOf(query ?? ''));
  const findHits = useMemo(() => hitFinder(answered), [answered]);
  if (places && places.query !== answered) {
    setAnswered(places.query);
    jumpTo(places.ids[0]);
  }

  const isOwn = manual.source === 'import';
  return (
    <Screen
      title={manual.title}
      subtitle={
        isOwn ? dotted(manual.category, manual.version && `Version ${manual.version}`) : 'General guidance only'
      }
      scroll={false}
      actions={
        isOwn && <IconButton icon="pen" label="Edit manual" onPress={() => router.push(`/manual/${manual.id}/edit`)} />
      }
      pinned={
        query !== undefined && (
          <SearchField
            autoFocus={!query}
            label="Find in this manual"
            maxLength={LONGEST_QUERY}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        query === undefined ? (
          <Row>
            <Button small grow kind="outline" icon="list-ul" label="Contents" onPress={() => setShowsContents(true)} />
            <Button small grow kind="outline" icon="search" label="Find" onPress={() => setQuery('')} />
          </Row>
        ) : (
          <Row gap={6} spread>
            <IconButton icon="list-ul" label="Contents" onPress={() => setShowsContents(true)} />
            {places && answered ? <PlaceStepper ids={places.ids} current={jump.to} onGo={jumpTo} /> : null}
            <Button small kind="solid" label="Done" onPress={() => setQuery(undefined)} />
          </Row>
        )
      }
    >
      <ManualText key={jump.count} manual={manual} openAt={jump.to} atHit={jump.atHit} findHits={findHits} />
      {showsContents && (
        <ContentsSheet
          manual={manual}
          onClose={() => setShowsContents(false)}
          onPick={(passageId) => {
            setShowsContents(false);
            jumpTo(passageId, false);
          }}
        />
      )}
    </Screen>
  );
}

export function ManualScreen() {
  return (
    <WithManual>
      {(manual) => {
        // A new version has a new number, and opens afresh.
        const reader = <ManualReader key={manual.docNo} manual={manual} />;
        return isProManual(manual) ? <ProOnly>{reader}</ProOnly> : reader;
      }}
    </WithManual>
  );
}
