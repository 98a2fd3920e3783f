import { distinct, groupBy } from '../lists';
import { findDates, isCalendarWord } from './dates';
import { TRIP_HOURS } from './details';
import type { Reading } from './finish';
import { DAY_OFF, DAY_UNKNOWN, type BidLine } from './line';
import { AIRPORT_LIST, BESIDE_THE_POINT, kindNamed, LABEL, markOf, namesAirport, totalNamed } from './vocabulary';

const MOST_QUOTED = 4;
const HOURS = /(?<![\d:.])\d{2,3}[:.H]\d\d(?![\d:]|\.\d)/g;
const MOST_HOURS = 160;
/** The share of a period that a line may have off. */
const SHARE_OFF = { least: 0.2, most: 0.8 };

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

/** Values under a heading, or after a label, that is not in the vocabulary. */
function unknownValues({ draft }: Reading): { text: string; value: string }[] {
  return [...draft.strays, ...draft.leftovers.flatMap((text) => text.split('\t'))].flatMap((text) => {
    const [, label, value = ''] = /^([A-Z][A-Z/. ]*?)(?: ?[:=] ?| (?=\d))(\w.*)$/.exec(text) ?? [];
    return !label || BESIDE_THE_POINT.test(label) || isCalendarWord(label) || totalNamed(label) ? [] : { text, value };
  });
}

/** What was left over in a line and could be one of the things that it lacks. */
function suspects(reading: Reading, line: BidLine): [string, string[]][] {
  if (line.creditMinutes !== null && line.daysOff !== null && reading.days.length > 0) return [];
  const text = reading.draft.leftovers.join('\t');
  const orUnknown = (found: string[], fits: (value: string) => boolean) =>
    found.length > 0 ? found : unknownValues(reading).flatMap((one) => (fits(one.value) ? one.text : []));
  const between = (least: number, most: number) => (value: string) => Number(value) >= least && Number(value) <= most;
  const marked = line.days.split(DAY_OFF).length - 1;

  const credit = () =>
    orUnknown(
      (text.match(HOURS) ?? []).filter((one) => parseInt(one) > TRIP_HOURS),
      between(TRIP_HOURS, MOST_HOURS),
    );
  const daysOff = () =>
    orUnknown(
      text.split('\t').filter((one) => /\b(OFF|FREE|REST|HOME)\b[A-Z :]* \d\d?\b/.test(one)),
      marked > 0
        ? between(marked, marked)
        : between(SHARE_OFF.least * line.days.length, SHARE_OFF.most * line.days.length),
    );
  const dates = () =>
    orUnknown(
      [
        ...findDates(text).map(({ start, end }) => text.slice(start, end)),
        ...(text.match(/\b(\d\d?[-, ]+){4,}\d\d?\b|\S{20,}/g) ?? []),
      ],
      (value) => /^(\d\d?[-, ]+)+\d\d?$/.test(value),
    );
  return [
    ['credit', line.creditMinutes === null ? credit() : []],
    ['days off', line.daysOff === null ? daysOff() : []],
    ['dates', marked === 0 && line.days.includes(DAY_UNKNOWN) && reading.days.length === 0 ? dates() : []],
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
    const isListed = (code: string) =>
      unknownValues(reading).some(({ value }) => AIRPORT_LIST.test(value) && value.includes(code));
    const layovers = airports[index]?.filter((code) => !isLabel(code) || isListed(code)) ?? [];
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
