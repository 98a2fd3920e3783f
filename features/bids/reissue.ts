import type { BidLine, BidPackage } from '@/lib/bids/line';
import { groupBy } from '@/lib/lists';
import { dotted } from '@/lib/text';
import { hoursText } from './wording';

/** How a line differs from its earlier issue, in words. Empty when it does not. */
function changesBetween(before: BidLine, after: BidLine): string {
  const differs = (...fields: (keyof BidLine)[]) =>
    fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
  return dotted(
    differs('creditMinutes') && `Credit ${hoursText(before.creditMinutes)} → ${hoursText(after.creditMinutes)}`,
    differs('daysOff') && `Days off ${before.daysOff ?? '–'} → ${after.daysOff ?? '–'}`,
    differs('days') && 'Different dates off',
    differs('layovers') && 'Different layovers',
    differs('pattern', 'kind') && 'Different duties',
  );
}

/** Pairs a package's lines with those of an earlier issue, by their numbers. */
export function compareIssues<Earlier extends BidLine>(earlier: Earlier[], { lines }: BidPackage) {
  const unmatched = groupBy(earlier, ({ lineNo }) => lineNo);
  const matches = lines.map((line) => {
    const before = unmatched.get(line.lineNo)?.shift();
    return { line, before, changes: before ? changesBetween(before, line) : '' };
  });
  return {
    matches,
    gone: [...unmatched.values()].flat(),
    /** Another base or fleet numbers its lines in the same way, but few of them are the same. */
    likelyReissue:
      matches.filter(({ before, changes }) => before && !changes).length > Math.max(earlier.length, lines.length) / 2,
  };
}
