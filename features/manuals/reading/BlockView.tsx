import { useWindowDimensions, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { sumOf } from '@/lib/lists';
import { GUTTER, RADIUS, usePalette, WIDEST } from '@/theme';
import type { HitFinder } from '../search/terms';
import type { Block, Paragraph, TableRow } from './blocks';
import { RichText } from './RichText';
import { spanText } from './spans';

const INDENT = 26;
const DEEPEST_INDENT = 4;
const CELL_GAP = 12;
const CHARACTER_WIDTH = 7;

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

interface BlockProps<Kind = Block> {
  block: Kind;
  findHits: HitFinder;
}

function ParagraphView({ block: { spans, depth, marker, quoted }, findHits }: BlockProps<Paragraph>) {
  const { accent } = usePalette();
  const rtl = STARTS_RIGHT_TO_LEFT.test(spanText(spans));
  return (
    <Row
      gap={0}
      align="flex-start"
      style={[
        { paddingVertical: depth > 0 ? 4 : 6 },
        quoted && { borderLeftWidth: 3, borderColor: accent, paddingLeft: 12, marginVertical: depth > 0 ? 0 : 6 },
        rtl && { flexDirection: 'row-reverse' },
      ]}
    >
      {depth > 1 && <View style={{ width: Math.min(depth - 1, DEEPEST_INDENT) * INDENT }} />}
      {depth > 0 && (
        <Text variant="heading" colour="accent" style={{ minWidth: INDENT, paddingHorizontal: 3 }}>
          {marker}
        </Text>
      )}
      <RichText grow spans={spans} findHits={findHits} style={rtl && { writingDirection: 'rtl', textAlign: 'right' }} />
    </Row>
  );
}

/** A table too wide for the phone shows each row as a list of labelled values, so that nothing scrolls sideways. */
function TableRowView({ block: { cells, columns, isHead, isLast }, findHits }: BlockProps<TableRow>) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const needed = sumOf(columns, (column) => column.width * CHARACTER_WIDTH * fontScale + CELL_GAP) + CELL_GAP;
  const fits = needed <= Math.min(width, WIDEST) - 2 * GUTTER;
  const frame = [
    { backgroundColor: isHead ? palette.field : palette.card, paddingHorizontal: CELL_GAP, paddingVertical: 10 },
    isHead && { marginTop: 8, borderTopLeftRadius: RADIUS.field, borderTopRightRadius: RADIUS.field },
    isLast && { marginBottom: 8, borderBottomLeftRadius: RADIUS.field, borderBottomRightRadius: RADIUS.field },
    !isHead && !isLast && { borderBottomWidth: 1, borderColor: palette.track },
  ];
  if (fits)
    return (
      <Row gap={CELL_GAP} align="flex-start" style={frame}>
        {columns.map(({ width: flex, align }, index) => (
          <RichText
            key={index}
            variant={isHead || index === 0 ? 'compact' : 'support'}
            spans={cells[index] ?? []}
            findHits={findHits}
            style={{ flex, textAlign: align ?? undefined }}
          />
        ))}
      </Row>
    );
  return (
    <Column gap={6} style={frame}>
      {(isHead ? [[{ text: cells.map(spanText).join(' · ') }]] : cells).map((spans, index) => (
        <Column key={index} gap={0}>
          {index > 0 && columns.length > 2 && (
            <Text variant="caption" colour="soft">
              {spanText(columns[index]?.head ?? [])}
            </Text>
          )}
          <RichText variant={isHead ? 'compact' : index === 0 ? 'action' : 'body'} spans={spans} findHits={findHits} />
        </Column>
      ))}
    </Column>
  );
}

export function BlockView({ block, findHits }: BlockProps) {
  const { field, outline } = usePalette();
  switch (block.kind) {
    case 'paragraph':
      return <ParagraphView block={block} findHits={findHits} />;
    case 'row':
      return <TableRowView block={block} findHits={findHits} />;
    case 'rule':
      return <View style={{ height: 1, marginVertical: 14, backgroundColor: outline }} />;
    case 'code':
      return (
        <View style={{ backgroundColor: field, borderRadius: RADIUS.field, padding: 12, marginVertical: 6 }}>
          <RichText variant="mono" spans={block.spans} findHits={findHits} />
        </View>
      );
    case 'heading':
      return (
        <RichText
          role="heading"
          aria-level={Math.max(2, block.level)}
          variant={(['title', 'figure'] as const)[block.level - 1] ?? 'heading'}
          spans={block.spans}
          findHits={findHits}
          style={{ paddingTop: block.level > 2 ? 14 : 20, paddingBottom: 4 }}
        />
      );
  }
}
