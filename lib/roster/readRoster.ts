import { isSector } from '../duty';
import { distinct } from '../lists';
import type { Page, PdfLimits } from '../pdf';
import { addDays, inSpan, monthSpan, widenSpan, type DateKey, type DateSpan } from '../time';
import { chooseBasis, type BasedReading } from './basis';
import { compareBlockTotal, type BlockTotal } from './blockTotal';
import type { TimeSettings } from './clocks';
import { createCodeBook, type CodeBook, type TaughtCodes } from './codes';
import { crossCheck } from './crossCheck';
import { settleDates } from './dates';
import { toEntries } from './duties/grammar';
import type { Entry, TimeBasis } from './entry';
import { weekdaysIn } from './languages';
import { readNotes, type RosterNotes } from './notes';
import { unfoldBlocks } from './shapes/blocks';
import { columnPerDay } from './shapes/columnPerDay';
import { rowPerDay } from './shapes/rowPerDay';
import type { Layout, Shape } from './shapes/shape';
import { toSheet, type Sheet } from './sheet';
import { countOf } from './tokens';

export const ROSTER_LIMITS: PdfLimits = { megabytes: 25, pages: 60 };

export interface RosterOptions extends TimeSettings {
  /** Settles the year of a file that prints none. */
  today: DateKey;
  dutyCodes: TaughtCodes;
  /** The user's choice, which overrides the page. */
  timesAre?: TimeBasis;
  /** The user's versions of rows, by entry index. */
  corrections?: Record<number, Entry>;
}

export interface Roster extends Omit<BasedReading, 'doubt'> {
  /** The days that the file speaks for. Trips may spill outside it. */
  span: DateSpan;
  unknownCodes: string[];
  blockTotal?: BlockTotal;
}

type Candidate = BasedReading & { entries: Entry[]; span: DateSpan };

const SHAPES: Shape[] = [columnPerDay, rowPerDay];
/** A later reading must be this much better than an earlier one, which is likelier. */
const CLEAR_LEAD = 0.5;
const LONG_SHOT_LEAD = 25;
/** Mending so few rows could not give a long shot its lead. */
const FLAWS_OF_SOUND_READING = 2;
/** In days. */
const LONGEST_SPILL = 10;
const FEWEST_FLAWS_TO_DISTRUST = 6;

function spanOf(dates: DateKey[], period: DateSpan | undefined, titleMonth: string | undefined): DateSpan | undefined {
  const [from, to] = [dates[0], dates.at(-1)];
  const printed = period ?? (titleMonth ? monthSpan(titleMonth) : undefined);
  if (!printed || dates.filter((date) => inSpan(date, printed)).length < dates.length / 2)
    return from && to ? { from, to } : undefined;
  // "1 Nov - 1 Dec" ends as December begins.
  const endsAtMidnight = printed.from.endsWith('-01') && printed.to.endsWith('-01') && printed.from < printed.to;
  return endsAtMidnight ? { ...printed, to: addDays(printed.to, -1) } : printed;
}

function readLayout(
  layout: Layout,
  notes: RosterNotes,
  codes: CodeBook,
  options: RosterOptions,
): Candidate | undefined {
  const { dates, period } = settleDates(layout.dates, notes);
  const entries = toEntries(layout, dates, codes);
  // Any dated list has words and times. A roster also has a flight or a duty that is recognised.
  const isRoster = entries.some(
    ({ type, unknownCode, error, to }) => type !== 'marker' && (isSector({ type }) ? to : !unknownCode && !error),
  );
  const span = spanOf(
    entries
      .map(({ date }) => date)
      .filter((date) => date !== null)
      .sort(),
    period,
    notes.titleMonth,
  );
  const reading = isRoster && span && chooseBasis(entries, notes.bases, options);
  return reading ? { ...reading, entries, span } : undefined;
}

/** Rows in trouble for a reason that another reading might mend, unlike an unknown code or airport. */
const flawsIn = ({ duties, flagged }: Pick<Roster, 'duties' | 'flagged'>, entries: Entry[]) =>
  countOf(flagged, ({ unknownAirport }) => !unknownAirport) +
  countOf(duties, ({ warnings, entryIndex }) => warnings.length > Number(Boolean(entries[entryIndex]?.unknownCode)));

const hasFewFlaws = (candidate: Candidate, most: number) =>
  countOf(candidate.duties, isSector) > 3 * most && flawsIn(candidate, candidate.entries) <= most;

/** Reads a roster from a PDF's words. Undefined means that the pages hold no duties. */
export function readRoster(pages: Page[], options: RosterOptions): Roster | undefined {
  const printed = pages.map(({ words }) => toSheet(words));
  const weekdays = weekdaysIn((printed[0] ?? []).concat(...printed.slice(1, 3)));
  const sheets = unfoldBlocks(printed, weekdays);
  const notes = readNotes(([] as Sheet).concat(...sheets), options.today);
  const codes = createCodeBook(notes.legend, options.dutyCodes);

  let best: Candidate | undefined;
  search: for (const shape of SHAPES) {
    for (const layout of shape(sheets, { codes, weekdays })) {
      if (layout.longShot && best && hasFewFlaws(best, FLAWS_OF_SOUND_READING)) break search;
      const candidate = readLayout(layout, notes, codes, options);
      if (candidate && (!best || candidate.doubt < best.doubt - (layout.longShot ? LONG_SHOT_LEAD : CLEAR_LEAD)))
        best = candidate;
      // A calendar without report times may only sum up a table that has them.
      if (
        best &&
        hasFewFlaws(best, 0) &&
        (layout.columns ?? best.duties.every(({ reportEstimated }) => !reportEstimated))
      )
        break search;
    }
  }
  if (!best) return undefined;

  const timesAre = options.timesAre ?? best.timesAre;
  const entries = best.entries.map((entry, index) => options.corrections?.[index] ?? entry);
  const { duties, flagged } = options.timesAre || options.corrections ? crossCheck(entries, timesAre, options) : best;
  // Where this much is wrong, the layout was misunderstood, and the rest may only look right.
  if (flawsIn({ duties, flagged }, entries) >= Math.max(FEWEST_FLAWS_TO_DISTRUST, (duties.length + flagged.length) / 3))
    for (const { warnings } of duties)
      if (warnings.length === 0) warnings.push('Much of this roster could not be read with certainty.');
  // Expiry dates and next month's leave can look like duties.
  let { from, to } = best.span;
  for (const { date } of duties.filter(isSector)) {
    if (date < from) from = date;
    if (date > to) to = date;
  }
  const near = widenSpan({ from, to }, LONGEST_SPILL);
  for (const { date, warnings, entryIndex } of duties)
    if (!inSpan(date, near) && warnings.length === 0 && !options.corrections?.[entryIndex])
      warnings.push('This date is far outside the roster’s period.');
  return {
    timesAre,
    basisSource: options.timesAre ? 'chosen' : best.basisSource,
    span: best.span,
    duties,
    flagged,
    unknownCodes: distinct(entries.filter(({ unknownCode }) => unknownCode).map(({ code = '' }) => code)),
    blockTotal: compareBlockTotal(notes.blockTotals, duties, best.span, options.baseIata),
  };
}
