import type { ManualFormat, Passage } from '../manual';
import { bestBlock, blockText, toBlocks } from '../reading/blocks';
import type { HitFinder } from './terms';

/** In characters: enough before the hit to make sense of it, and little enough that it is on the first two lines. */
const LEAD = 32;
const LENGTH = 180;

/** The words around a passage's best hit, without their Markdown. If only the heading has one, its opening words. */
export function snippetOf(passage: Passage, format: ManualFormat, findHits: HitFinder): string {
  const blocks = toBlocks({ ...passage, level: 0 }, format);
  const text = blocks.slice(bestBlock(blocks, findHits)).map(blockText).join(' ').replace(/\s+/g, ' ');
  const hitAt = findHits(text)[0]?.start ?? 0;
  if (hitAt <= LEAD) return text.slice(0, LENGTH);
  return `…${text.slice(hitAt - LEAD, hitAt).replace(/^\S* /, '')}${text.slice(hitAt, hitAt + LENGTH)}`;
}
