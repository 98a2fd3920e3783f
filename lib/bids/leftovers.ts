import { distinct, groupBy } from '../lists';
import { findDates, isCalendarWord } from './dates';
import type { Reading } from './finish';
import { DAY_OFF, DAY_UNKNOWN, type BidLine } from './line';
import { kindNamed, LABEL, markOf, namesAirport } from './vocabulary';

const MOST_QUOTED = 4;
const HOURS = /(?<![\d:.])\d{2,3}[:.H]\d\d(?![\d:]|\.\d)/g;
/** Fewer hours than this could be a time of day or one trip's credit. */
const TRIP_HOURS = 40;

function strayAirports({ draft, days, stops }: Reading, line: BidLine, base: string, served: Set<string>): string[] {
  const text = draft.leftovers.join('\t');
  const outsideLabels = (code: string) =>
    text.split(LABEL).some((part, index) => index % 2 === 0 && part.includes(code));
  return distinct(text.match(/\b[A-Z]{3}\b/g) ?? []).filter(
    (code) =>
      code !== base &&
      (line.layovers === null || served.has(code)) &&
      !markOf(code) &&
      !kindNamed(code) &&
      !isCalendarWord(code) &&
      !line.layovers?.includes(code) &&
      !stops.includes(code) &&
      !draft.tripTimes.has(code) &&
      !days.some(({ tokens }) => tokens.includes(code)) &&
      namesAirport(code) &&
      outsideLabels(code) &&
      draft.inCapitals(code),
  );
}

/** What was left over in a line and could be one of the things that it lacks. */
function suspects({ draft, days }: Reading, line: BidLine): [string, string[]][] {
  const datesIn = (text: string) => findDates(text).map(({ start, end }) => text.slice(start, end));
  const text = draft.leftovers.join('\t');
  const undated = line.days.includes(DAY_UNKNOWN) && !line.days.includes(DAY_OFF);
  const dayList = () => [...datesIn(text), ...(text.match(/\b(\d\d?[-, ]+){4,}\d\d?\b|\S{20,}/g) ?? [])];
  return [
    [
      'credit',
      line.creditMinutes === null ? (text.match(HOURS) ?? []).filter((one) => parseInt(one) > TRIP_HOURS) : [],
    ],
    [
      'days off',
      line.daysOff === null
        ? text.split('\t').filter((one) => /\b(OFF|FREE|REST|HOME)\b[A-Z :]* \d\d?\b/.test(one))
        : [],
    ],
    ['dates', undated && days.length === 0 ? dayList() : []],
  ];
}

/** Warns where a line prints something that was not read, and that could change what the line says. */
export function warnOfLeftovers(read: { reading: Reading; line: BidLine }[], base: string): void {
  // Most words of three letters name some airport, so only those that the package flies to count.
  const served = new Set(read.flatMap(({ line }) => line.layovers ?? []));
  const airports = read.map(({ reading, line }) => strayAirports(reading, line, base, served));
  // A word that most lines print is a label, whatever airport it also names.
  const uses = groupBy(airports.flat(), (code) => code);
  const isLabel = (code: string) => (uses.get(code)?.length ?? 0) > Math.max(1, 0.6 * read.length);
  read.forEach(({ reading, line }, index) => {
    const layovers = airports[index]?.filter((code) => !isLabel(code)) ?? [];
    for (const [name, texts] of [...suspects(reading, line), ['layovers', layovers] as const]) {
      if (texts.length > 0)
        line.warnings.push(`Check its ${name}: “${texts.slice(0, MOST_QUOTED).join(', ')}” was not understood.`);
    }
  });
}

const FACTS: [string, (line: BidLine) => boolean][] = [
  ['credit', ({ creditMinutes }) => creditMinutes === null],
  ['days off', ({ daysOff }) => daysOff === null],
  ['dates', ({ days }) => days === DAY_UNKNOWN.repeat(days.length)],
];

/** What nearly every flying line has is more likely misread than missing on the rest. */
export function warnOfGaps(lines: BidLine[]): void {
  const flying = lines.filter(({ kind }) => kind === 'flying');
  for (const [name, lacks] of FACTS) {
    const lacking = flying.filter(lacks);
    if (lacking.length > flying.length / 2) continue;
    for (const line of lacking)
      if (line.warnings.length === 0) line.warnings.push(`Its ${name} could not be found, unlike the other lines’.`);
  }
}
