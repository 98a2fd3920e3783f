import { distinct, sumOf } from '../lists';
import { MINUTE } from '../time';
import type { TimeSettings } from './clocks';
import { crossCheck, type CheckedReading } from './crossCheck';
import { TIME_BASES, type Entry, type ReadDuty, type TimeBasis } from './entry';
import { blockMisfit, minutesFrom, roughOffset } from './flightTime';
import { countOf } from './tokens';

export interface BasedReading extends CheckedReading {
  timesAre: TimeBasis;
  /** `fitted` means that block times decided; `assumed`, that nothing did and the user must check. */
  basisSource: 'chosen' | 'stated' | 'fitted' | 'assumed';
}

/** How much better one time basis must fit than another before the block times count as evidence. */
const CLEAR_LEAD = 1;

/** The clocks that the times' own suffixes or headings name, else those of the notes. */
function statedBases(entries: Entry[], noted: TimeBasis[]): { bases: TimeBasis[]; sideBySide: boolean } {
  const sectors = entries.filter(({ dep }) => dep);
  const clocks = (sectors.length > 0 ? sectors : entries).map(({ dep, report }) => dep ?? report);
  const own = distinct([...clocks.map((clock) => clock?.basis), ...clocks.map((clock) => clock?.twin?.basis)]).filter(
    (basis) => basis !== undefined,
  );
  const sideBySide = clocks.some((clock) => clock?.twin);
  // Beside "CET", "GMT" is only the name of London's time.
  const isPartial =
    !sideBySide &&
    sectors.some(({ dep, arr }) => dep?.basis && arr && !arr.basis) &&
    sectors.some(({ dep }) => !dep?.basis);
  const agreed = noted.filter((basis) => own.includes(basis === 'base' ? 'station' : basis));
  return {
    bases:
      own.length === 0 || isPartial
        ? noted
        : agreed.length === 1 && !sideBySide
          ? agreed
          : distinct([...agreed, ...own]),
    sideBySide,
  };
}

const startsWithDayMark = ({ report, undated }: Entry, basis: TimeBasis) =>
  !undated && (report?.twin?.basis === basis ? report.twin : report)?.dayMark;

/** Whether flights that were read in airport time would fit far worse on any one clock, be it UTC or the base's. */
function needsLocalClocks(duties: ReadDuty[]): boolean {
  const loss = sumOf(duties, ({ date, depIata, arrIata, depAt, arrAt }) => {
    if (!depIata || !arrIata || !depAt || !arrAt) return 0;
    const misfit = (shift: number) =>
      Math.min(blockMisfit(depIata, arrIata, minutesFrom(shift, (arrAt - depAt) / MINUTE)), 2);
    return misfit(roughOffset(depIata, date) - roughOffset(arrIata, date)) - misfit(0);
  });
  return loss > 5 * CLEAR_LEAD;
}

/** Reads the entries on the clock that the roster names, or else on the one whose block times fit best. */
export function chooseBasis(entries: Entry[], noted: TimeBasis[], settings: TimeSettings): BasedReading | undefined {
  const { bases, sideBySide } = statedBases(entries, noted);
  const readings: (CheckedReading & { timesAre: TimeBasis })[] = [];
  for (const timesAre of bases.length > 0 ? bases : TIME_BASES) {
    const reading = { timesAre, ...crossCheck(entries, timesAre, settings) };
    // Dates go by the clock on which no duty starts with a day mark.
    if (sideBySide) reading.doubt += 2 * CLEAR_LEAD * countOf(entries, (entry) => startsWithDayMark(entry, timesAre));
    readings.push(reading);
    if (bases.length === 0 && timesAre === 'station' && needsLocalClocks(reading.duties)) break;
  }
  const least = Math.min(...readings.map(({ doubt }) => doubt));
  const [best, ...rivals] = readings.filter(({ doubt }) => doubt < least + CLEAR_LEAD);
  if (!best) return undefined;
  // A note may be about something else, such as the totals.
  if (
    noted.length > 0 &&
    best.timesAre !== 'station' &&
    countOf(best.duties, ({ warnings }) => warnings.length > 0) > 2
  ) {
    const unnoted = chooseBasis(entries, [], settings);
    if (unnoted?.timesAre === 'station' && unnoted.doubt < best.doubt - 5 * CLEAR_LEAD)
      return { ...unnoted, basisSource: 'assumed' };
  }
  const settled = noted.length === 1 && noted[0] === best.timesAre;
  const disputed = (settled ? [] : best.duties).filter(({ reportAt }, index) =>
    rivals.some(({ duties }) => duties[index]?.reportAt !== reportAt),
  );
  // An unnoted roster is nearly always in airport time. Once that is ruled out, the choice is a toss-up.
  const doubt = sideBySide
    ? 'The roster does not say whether this date is local or UTC.'
    : best.timesAre !== 'station' && 'The roster does not say whether its times are UTC or base time.';
  if (doubt) for (const { warnings } of disputed) warnings.push(doubt);
  const basisSource = disputed.length > 0 ? 'assumed' : bases.length > 0 ? 'stated' : 'fitted';
  return { ...best, basisSource };
}
