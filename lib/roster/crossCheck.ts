import { serveOneCity } from '../airports';
import { isSector, toPeriods, type DutyPeriod } from '../duty';
import { sumOf } from '../lists';
import { HOUR, lengthText, MINUTE } from '../time';
import type { TimeSettings } from './clocks';
import type { Entry, FlaggedRow, ReadDuty, TimeBasis } from './entry';
import { blockMisfit } from './flightTime';
import { resolveEntries } from './instants';

export interface CheckedReading {
  duties: ReadDuty[];
  flagged: FlaggedRow[];
  /** Lower is more believable. Only differences between readings of one file mean anything. */
  doubt: number;
}

const LONGEST_WAIT_TO_DEPART = 5 * HOUR;
const LONGEST_TURNAROUND = 8 * HOUR;
const LONGEST_DEBRIEF = 3 * HOUR;
const LONGEST_DUTY = 24 * HOUR;

const misfitOf = ({ depIata, arrIata, depAt, arrAt }: ReadDuty) =>
  depAt && arrAt ? blockMisfit(depIata, arrIata, (arrAt - depAt) / MINUTE) : 0;

function checkSector(sector: ReadDuty, before: ReadDuty | undefined, flagged: FlaggedRow[]): void {
  const { depIata, arrIata, depAt, arrAt, warnings } = sector;
  if (!depAt || !arrAt) warnings.push('No arrival time is given.');
  else if (arrAt <= depAt) warnings.push('It arrives before it departs.');
  else if (misfitOf(sector) > 1)
    warnings.push(
      `A block time of ${lengthText(arrAt - depAt)} does not fit the distance from ${depIata} to ${arrIata}.`,
    );

  if (!before?.arrIata || !depIata || serveOneCity(before.arrIata, depIata)) return;
  const gapExplained = flagged.some(
    ({ entryIndex }) => entryIndex > before.entryIndex && entryIndex < sector.entryIndex,
  );
  if (!gapExplained) warnings.push(`It leaves from ${depIata}, but the flight before it ends at ${before.arrIata}.`);
}

function checkPeriod(
  { duties, first, last, reportAt, endAt }: DutyPeriod<ReadDuty>,
  before: DutyPeriod<ReadDuty> | undefined,
): void {
  if (!reportAt || !endAt) return;
  const warnAll = (warning: string) =>
    first.warnings.includes(warning) || duties.forEach(({ warnings }) => warnings.push(warning));
  const overlaps = before?.endAt && before.endAt > reportAt;
  const calledOut = overlaps && isSector(first) && (before.first.type === 'standby' || before.first.type === 'reserve');
  if (overlaps && !calledOut) warnAll('It overlaps the duty before it.');
  if (!first.depAt) {
    if (endAt < reportAt || endAt - reportAt > LONGEST_DUTY) warnAll('Its start and end times do not fit together.');
    return;
  }
  if (first.depAt < reportAt) warnAll('The report time is after the departure.');
  else if (first.depAt - reportAt > LONGEST_WAIT_TO_DEPART && !calledOut)
    warnAll(`The report time is ${lengthText(first.depAt - reportAt)} before the departure.`);
  if (last.arrAt && (endAt < last.arrAt || endAt - last.arrAt > LONGEST_DEBRIEF))
    warnAll('The release time does not fit the last arrival.');
  if (duties.length > 1 && endAt - reportAt > LONGEST_DUTY) warnAll('The duty lasts more than a day.');
  duties.forEach(({ depAt, depIata }, index) => {
    const landed = duties[index - 1]?.arrAt;
    if (!depAt || !landed) return;
    if (depAt < landed) warnAll('Two of its flights overlap.');
    else if (depAt - landed >= LONGEST_TURNAROUND)
      warnAll(`The ${lengthText(depAt - landed)} on the ground at ${depIata} is counted as part of one duty.`);
  });
}

/** A column of block times is a checksum for each row, once most rows show that it is one. Gives how many agree. */
function checkPrintedBlocks(periods: DutyPeriod<ReadDuty>[], entries: Entry[]): number {
  const differing: [ReadDuty, number][] = [];
  let agreeing = 0;
  for (const { duties } of periods) {
    let soFar = 0;
    for (const duty of duties) {
      const printed = (entries[duty.entryIndex]?.block ?? 0) * MINUTE;
      const length = duty.depAt && duty.arrAt ? duty.arrAt - duty.depAt : 0;
      soFar += duty.type === 'flight' ? length : 0;
      if (!printed || !length) continue;
      if (printed === length || printed === soFar) agreeing++;
      else differing.push([duty, printed]);
    }
  }
  if (agreeing >= 3 * differing.length)
    for (const [{ warnings }, printed] of differing)
      warnings.push(`Its times do not add up to the ${lengthText(printed)} printed beside them.`);
  return agreeing;
}

/** Resolves entries on one time basis, marks each doubtful duty, and weighs the reading as a whole. */
export function crossCheck(entries: Entry[], basis: TimeBasis, settings: TimeSettings): CheckedReading {
  const { duties, flagged } = resolveEntries(entries, basis, settings);
  const sectors = duties.filter(isSector);
  sectors.forEach((sector, index) => checkSector(sector, sectors[index - 1], flagged));
  const periods = toPeriods(duties.filter(({ reportAt }) => reportAt));
  periods.forEach((period, index) => checkPeriod(period, periods[index - 1]));

  const confirmed = checkPrintedBlocks(periods, entries);

  // Sound duties count in a reading's favour, so that one which finds nothing cannot win.
  const doubtOf = (duty: ReadDuty) =>
    (duty.warnings.length > 0 ? 0.5 : isSector(duty) ? -3 : -1) +
    Math.min(misfitOf(duty), 2) +
    (duty.reportEstimated ? 1 : 0) -
    (duty.releaseAt ? 0.1 : 0);
  return { duties, flagged, doubt: sumOf(duties, doubtOf) + flagged.length - confirmed };
}
