import { factsOf, sameFacts } from '@/services/duties';
import { isSector, toPeriods, type Duty, type DutyFacts, type DutyPeriod } from '@/lib/duty';
import { groupBy } from '@/lib/lists';
import type { FlaggedRow, Roster } from '@/lib/roster';
import { inSpan, type DateSpan } from '@/lib/time';

export type ImportMode = 'replace' | 'merge';

export interface Match {
  stored: Duty;
  incoming: DutyFacts;
}

/** What importing a roster would do to the stored duties. */
export interface ImportPlan {
  added: DutyFacts[];
  changed: Match[];
  unchanged: Match[];
  /** Duties that the user typed and that the roster also has. They stay as they are. */
  typedTwins: Match[];
  removed: Duty[];
  /** Imported duties that the file no longer has, and that stay all the same. */
  kept: Duty[];
}

/** EZY0812, U2812 and 812 are one flight. */
const flightDigits = (flightNo: string | null) =>
  Number(/\d+/.exec(flightNo?.replace(/^([A-Z]\d|\d[A-Z])(?=\d)/, '') ?? '')?.[0] ?? 0);

const route = (duty: DutyFacts) => (isSector(duty) ? [duty.depIata, duty.arrIata] : []);

const startOf = ({ depAt, reportAt }: DutyFacts) => depAt ?? reportAt ?? 0;

/** Tried in turn on whatever is still unmatched. A rule that gives no key does not apply to that duty. */
const MATCH_RULES: { keyOf(duty: DutyFacts): unknown[] | null; accepts?(stored: Duty): boolean }[] = [
  { keyOf: (duty) => [duty.date, duty.type, flightDigits(duty.flightNo), route(duty)] },
  // Two months' rosters can date one overnight sector differently.
  { keyOf: (duty) => (duty.depAt ? [duty.depAt, route(duty)] : null) },
  // An explained code changes a duty's type, and it is still the same duty.
  { keyOf: (duty) => (duty.code ? [duty.date, duty.code] : null) },
  { keyOf: (duty) => [duty.date, duty.type, route(duty)], accepts: ({ flightNo }) => flightNo === null },
];

function matchDuties(stored: Duty[], incoming: DutyFacts[]) {
  const [freeStored, freeIncoming] = [new Set(stored), new Set(incoming)];
  const matches: Match[] = [];
  for (const { keyOf, accepts = () => true } of MATCH_RULES) {
    const candidates = groupBy([...freeStored].filter(accepts), (duty) => keyOf(duty)?.join());
    const apart = (match: Match) => Math.abs(startOf(match.stored) - startOf(match.incoming));
    const pairs = [...freeIncoming].flatMap((one) =>
      (candidates.get(keyOf(one)?.join() ?? '') ?? []).map((other) => ({ stored: other, incoming: one })),
    );
    for (const pair of pairs.sort((a, b) => apart(a) - apart(b))) {
      if (!freeStored.has(pair.stored) || !freeIncoming.has(pair.incoming)) continue;
      freeStored.delete(pair.stored);
      freeIncoming.delete(pair.incoming);
      matches.push(pair);
    }
  }
  matches.sort((a, b) => incoming.indexOf(a.incoming) - incoming.indexOf(b.incoming));
  return { matches, absent: [...freeStored], added: [...freeIncoming] };
}

/** A duty period cut by the edge of a file loses its report or release there. The other month's file printed them. */
function restorePrintedEnds(period: DutyPeriod<DutyFacts>, matches: Match[], span: DateSpan): void {
  const storedTwin = (duty: DutyFacts) =>
    matches.find(({ stored, incoming }) => incoming === duty && duty.depAt && stored.depAt === duty.depAt)?.stored;
  const { first, last, duties } = period;
  const opening = period.date <= span.from && first.reportEstimated ? storedTwin(first) : undefined;
  const closing = period.date >= span.to && !last.releaseAt ? storedTwin(last) : undefined;
  for (const duty of duties) {
    if (opening?.reportEstimated === false)
      Object.assign(duty, { date: opening.date, reportAt: opening.reportAt, reportEstimated: false });
    if (closing) duty.releaseAt = closing.releaseAt;
  }
  if (closing) last.arrAt ??= closing.arrAt;
}

/** A row with no readable date could be on any day from the duty above it to the duty below. */
function possibleDates({ entry, entryIndex }: FlaggedRow, { duties, span }: Pick<Roster, 'duties' | 'span'>): DateSpan {
  const above = entry.date ?? duties.findLast((duty) => duty.entryIndex < entryIndex)?.date ?? span.from;
  const below = entry.date ?? duties.find((duty) => duty.entryIndex > entryIndex)?.date ?? span.to;
  return above <= below ? { from: above, to: below } : { from: below, to: above };
}

export function planImport(
  stored: Duty[],
  roster: Pick<Roster, 'duties' | 'flagged' | 'span'>,
  mode: ImportMode,
): ImportPlan {
  const incoming = roster.duties.map(factsOf);
  const { matches, absent, added } = matchDuties(stored, incoming);
  const imported = matches.filter((match) => match.stored.source === 'pdf');
  for (const period of toPeriods(incoming)) restorePrintedEnds(period, imported, roster.span);
  const flaggedSpans = roster.flagged.map((row) => possibleDates(row, roster));
  const dropped = absent.filter(({ source, date }) => source === 'pdf' && inSpan(date, roster.span));
  const replaces = mode === 'replace' && roster.duties.length > 0;
  const removed = dropped.filter(({ date }) => replaces && !flaggedSpans.some((span) => inSpan(date, span)));
  return {
    added,
    changed: imported.filter((match) => !sameFacts(match.stored, match.incoming)),
    unchanged: imported.filter((match) => sameFacts(match.stored, match.incoming)),
    typedTwins: matches.filter((match) => match.stored.source === 'manual'),
    removed,
    kept: dropped.filter((duty) => !removed.includes(duty)),
  };
}
