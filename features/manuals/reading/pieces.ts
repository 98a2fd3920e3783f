import type { ManualDoc, StoredPassage } from '../manual';
import type { HitFinder } from '../search/terms';
import { bestBlock, toBlocks, type Block } from './blocks';

const URGENT_HEADING = 'Immediate actions';

/** One item of the reader's list: a block, or in the library the immediate actions together on a panel. */
export interface Piece {
  key: string;
  passageId: number;
  blocks: Block[];
  panelTitle?: string;
  /** The number of the PDF page that begins here. */
  startsPage?: number | null;
}

/** Gives a function that parses each passage only once, however often the loaded stretch grows. */
export function pieceMaker({ format, source }: Pick<ManualDoc, 'format' | 'source'>) {
  const parsed = new Map<number, Piece[]>();

  function piecesOf(passage: StoredPassage, before?: StoredPassage): Piece[] {
    const { id: passageId, heading, page } = passage;
    const blocks = toBlocks(passage, format);
    if (source === 'library' && heading === URGENT_HEADING)
      return [{ key: `${passageId}`, passageId, blocks: blocks.slice(1), panelTitle: heading }];
    return blocks.map((block, index) => ({
      key: `${passageId}.${index}`,
      passageId,
      blocks: [block],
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
  const blocks = pieces.flatMap((piece) => (piece.passageId === passageId ? piece.blocks : []));
  const best = bestBlock(blocks, findHits);
  // A hit just under a heading is shown with it.
  const opening = blocks[best - 1]?.kind === 'heading' ? blocks[best - 1] : blocks[best];
  return opening ? pieces.findIndex((piece) => piece.blocks.includes(opening)) : 0;
}
