import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Notice, Text, useListPadding } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { PaletteContext, PALETTES, RADIUS, usePalette } from '@/theme';
import { LibraryNotice } from '../LibraryNotice';
import { passageIdsOf, type ManualDoc } from '../manual';
import type { HitFinder } from '../search/terms';
import { passagesBetween } from '../store';
import { blockText } from './blocks';
import { BlockView } from './BlockView';
import { openingIndex, pieceMaker, type Piece } from './pieces';

/** How many passages are loaded on either side at first, and added at either end as the reader nears it. */
const STEP = 10;

function PieceView({ piece: { block, onPanel, startsPage }, findHits }: { piece: Piece; findHits: HitFinder }) {
  const { outline, hero } = usePalette();
  const content = <BlockView block={block} findHits={findHits} />;
  if (onPanel)
    return (
      <View
        style={[styles.panel, { backgroundColor: hero }, onPanel.isFirst && styles.top, onPanel.isLast && styles.end]}
      >
        <PaletteContext value={PALETTES.dark}>
          {onPanel.isFirst ? (
            <Text variant="label" colour="accent" role="heading" aria-level={2}>
              {blockText(block)}
            </Text>
          ) : (
            content
          )}
        </PaletteContext>
      </View>
    );
  return (
    <>
      {startsPage ? (
        <Column style={{ marginTop: 14, paddingTop: 6, borderTopWidth: 1, borderColor: outline }} align="flex-end">
          <Text variant="label" colour="soft">
            Page {startsPage}
          </Text>
        </Column>
      ) : null}
      {content}
    </>
  );
}

interface ManualTextProps {
  manual: ManualDoc;
  /** The passage to open at. Give the component a new key to move it. */
  openAt: number;
  /** Opens at that passage's best hit, and not at its top. */
  atHit: boolean;
  findHits: HitFinder;
}

/** A manual as one scrolling text, of which only the part around the reader is ever loaded. */
export function ManualText({ manual: { docNo, format, source }, openAt, atHit, findHits }: ManualTextProps) {
  const padding = useListPadding();
  const [firstId, lastId] = passageIdsOf(docNo);
  const [from, setFrom] = useState(openAt - STEP);
  const [to, setTo] = useState(openAt + STEP);
  const passages = useLiveQuery(passagesBetween, Math.max(from, firstId), Math.min(to, lastId));
  const toPieces = useMemo(() => pieceMaker({ format, source }), [format, source]);
  const pieces = useMemo(() => passages && toPieces(passages), [passages, toPieces]);
  if (!passages || !pieces) return null;

  const [loadedFrom = openAt, loadedTo = openAt] = [passages[0]?.id, passages.at(-1)?.id];
  return (
    <FlashList
      tabIndex={0}
      data={pieces}
      keyExtractor={({ key }) => key}
      getItemType={({ block }) => block.kind}
      renderItem={({ item }) => <PieceView piece={item} findHits={findHits} />}
      initialScrollIndex={openingIndex(pieces, openAt, atHit ? findHits : () => []) || undefined}
      onStartReached={() => setFrom(loadedFrom - STEP)}
      onEndReached={() => setTo(loadedTo + STEP)}
      onStartReachedThreshold={0.5}
      onEndReachedThreshold={1}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        format === 'pdf' ? (
          <Notice text="This is the PDF’s text only. For pictures, tables and columns, check the PDF." />
        ) : null
      }
      ListFooterComponent={source === 'library' ? <LibraryNotice /> : null}
      ListFooterComponentStyle={{ paddingTop: 20 }}
    />
  );
}

const styles = StyleSheet.create({
  // The panel's pieces overlap, so that rounding leaves no hairline between them.
  panel: { paddingHorizontal: 16, marginTop: -1, paddingTop: 1 },
  top: {
    marginTop: 0,
    paddingTop: 20,
    paddingBottom: 8,
    paddingLeft: 19,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  end: { paddingBottom: 16, borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
});
