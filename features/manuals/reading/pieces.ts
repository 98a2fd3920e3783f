import type { ManualDoc, StoredPassage } from '../manual';
import type { HitFinder } from '../search/terms';
import { bestBlock, toBlocks, type Block } from './blocks';

const URGENT_HEADING = 'Immediate actions';

/** One item of the reader's list. */
export interface Piece {
  key: string;
  passageId: number;
  block: Block;
  /** Its place on the dark panel that holds a library document's immediate actions. */
  onPanel?: { isFirst: boolean; isLast: boolean };
  /** The number of the PDF page that begins here. */
  startsPage?: number | null;
}

/** Gives a function that parses each passage only once, however often the loaded stretch grows. */
export function pieceMaker({ format, source }: Pick<ManualDoc, 'format' | 'source'>) {
  const parsed = new Map<number, Piece[]>();

  function piecesOf(passage: StoredPassage, before?: StoredPassage): Piece[] {
    const { id: passageId, heading, page } = passage;
    const blocks = toBlocks(passage, format);
    const isUrgent = source === 'library' && heading === URGENT_HEADING;
    return blocks.map((block, index) => ({
      key: `${passageId}.${index}`,
      passageId,
      block,
      onPanel: isUrgent ? { isFirst: index === 0, isLast: index === blocks.length - 1 } : undefined,
      startsPage: index === 0 && page !== before?.page ? page : null,
    }));
  }

  return (passages: readonly StoredPassage[]): Piece[] =>
    passages.flatMap((passage, index) => {
      const pieces = parsed.get(passage.id) ?? piecesOf(passage, passages[index - 1]);
      // Whether the first one starts a page is not known until the one before it is loaded.
      if (index > 0) parsed.set(passage.id, pieces);
      return pieces;
    });
}

/** The piece with a passage's best hit, or its first if it has none. */
export function openingIndex(pieces: readonly Piece[], passageId: number, findHits: HitFinder): number {
  const blocks = pieces.flatMap((piece) => (piece.passageId === passageId ? piece.block : []));
  const best = bestBlock(blocks, findHits);
  // A hit just under a heading is shown with it.
  const opening = blocks[best - 1]?.kind === 'heading' ? blocks[best - 1] : blocks[best];
  return opening ? pieces.findIndex((piece) => piece.block === opening) : 0;
}
