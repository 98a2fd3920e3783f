import { blockMinutes, isSector } from '../duty';
import { distinct, lowest } from '../lists';
import type { Page, PdfLimits } from '../pdf';
import { addDays, inSpan, monthSpan, type DateKey, type DateSpan } from '../time';
import { createCodeBook, type TaughtCodes } from './codes';
import { crossCheck } from './crossCheck';
import { settleDates } from './dates';
import { TIME_BASES, type Entry, type FlaggedRow, type ReadDuty, type TimeBasis } from './entry';
import { toEntries } from './grammar';
import type { TimeSettings } from './instants';
import { readNotes } from './notes';
import { columnPerDay } from './shapes/columnPerDay';
import { rowPerDay } from './shapes/rowPerDay';
import { toSheet } from './sheet';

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

export interface Roster {
  timesAre: TimeBasis;
  /** `fitted` means that block times decided; `assumed`, that nothing did and the user must check. */
  basisSource: 'chosen' | 'stated' | 'fitted' | 'assumed';
  /** The days that the file speaks for. Trips may spill outside it. */
  span: DateSpan;
  duties: ReadDuty[];
  flagged: FlaggedRow[];
  unknownCodes: string[];
  /** The printed total, and what the flights that it covers add up to. */
  blockTotal?: { printed: number; read: number };
}

const SHAPES = [rowPerDay, columnPerDay];
/** How much better one time basis must fit than another before the block times count as evidence. */
const CLEAR_LEAD = 1;

function suffixBasis(entries: Entry[]): TimeBasis | undefined {
  const bases = distinct(entries.flatMap(({ dep, report }) => dep ?? report ?? []).map(({ basis }) => basis));
  return bases.length === 1 ? bases[0] : undefined;
}

function chooseBasis(entries: Entry[], stated: TimeBasis | undefined, options: RosterOptions) {
  const readings = (stated ? [stated] : TIME_BASES).map((timesAre) => ({
    timesAre,
    ...crossCheck(entries, timesAre, options),
  }));
  const least = Math.min(...readings.map(({ doubt }) => doubt));
  const [best, ...rivals] = readings.filter(({ doubt }) => doubt < least + CLEAR_LEAD);
  if (!best) return [];
  const undecided = rivals.some(({ duties }) =>
    duties.some(({ reportAt }, index) => reportAt !== best.duties[index]?.reportAt),
  );
  return [{ ...best, basisSource: stated ? 'stated' : undecided ? 'assumed' : 'fitted' } as const];
}

function spanOf(dates: DateKey[], period: DateSpan | undefined, titleMonth: string | undefined): DateSpan | undefined {
  const [from, to] = [dates[0], dates.at(-1)];
  const printed = period ?? (titleMonth ? monthSpan(titleMonth) : undefined);
  if (!printed || dates.filter((date) => inSpan(date, printed)).length < dates.length / 2)
    return from && to ? { from, to } : undefined;
  // "1 Nov - 1 Dec" ends as December begins.
  const endsAtMidnight = printed.from.endsWith('-01') && printed.to.endsWith('-01') && printed.from < printed.to;
  return endsAtMidnight ? { ...printed, to: addDays(printed.to, -1) } : printed;
}

/** Reads a roster from a PDF's words. Undefined means that the pages hold no duties. */
export function readRoster(pages: Page[], options: RosterOptions): Roster | undefined {
  const sheets = pages.map(toSheet);
  const notes = readNotes(sheets);
  const codes = createCodeBook(notes.legend, options.dutyCodes);

  const readings = SHAPES.flatMap((shape) => shape(sheets, codes)).flatMap((layout) => {
    const { dates, period } = settleDates(layout.dates, { ...notes, today: options.today });
    const entries = toEntries(layout.rows, dates, codes);
    // Any dated list has words and times. A roster also has a flight or a duty that is recognised.
    const isRoster = entries.some(
      ({ type, unknownCode, error, to }) => type !== 'marker' && (isSector({ type }) ? to : !unknownCode && !error),
    );
    const span = spanOf(entries.flatMap(({ date }) => date ?? []).sort(), period, notes.titleMonth);
    if (!isRoster || !span) return [];
    return chooseBasis(entries, suffixBasis(entries) ?? notes.basis, options).map((reading) => ({
      ...reading,
      entries,
      span,
    }));
  });
  const best = lowest(readings, ({ doubt }) => doubt);
  if (!best) return undefined;

  const timesAre = options.timesAre ?? best.timesAre;
  const entries = best.entries.map((entry, index) => options.corrections?.[index] ?? entry);
  const { duties, flagged } = options.timesAre || options.corrections ? crossCheck(entries, timesAre, options) : best;
  return {
    timesAre,
    basisSource: options.timesAre ? 'chosen' : best.basisSource,
    span: best.span,
    duties,
    flagged,
    unknownCodes: distinct(entries.flatMap(({ unknownCode, code }) => (unknownCode && code) || [])),
    blockTotal:
      notes.blockMinutes === undefined ? undefined : { printed: notes.blockMinutes, read: blockMinutes(duties) },
  };
}
