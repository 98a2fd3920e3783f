import type { Line } from '../pdf';
import type { PatternEntry } from './line';
import { splitAt } from './panels';
import { rowText } from './pieces';
import { PAIRING_LABEL, RELEASE_LABEL, REPORT_LABEL } from './vocabulary';

/** `day` is 1 on the trip's first day. */
export type Leg = Omit<PatternEntry, 'date' | 'dutyCode'> & { day: number };

export interface Pairing {
  id: string;
  legs: Leg[];
}

export const TIME = '(\\d\\d?:?\\d\\d)';
export const ID = '([A-Z]{0,3}\\d[A-Z0-9]{0,5})';
const TITLE = new RegExp(
  `^(?:${PAIRING_LABEL})(?: ID| NO\\.?)?[\\s:#]*${ID}\\b|^#?${ID}\\s+(?:\\d+[- ]DAYS?\\b|(?:\\S+\\s+)?(?:${REPORT_LABEL})\\b)`,
);
const LEG = new RegExp(
  `^(?:DAY )?(\\d\\d?)\\s+(?:(DH|D/H|\\*)\\s*)?([A-Z0-9]{0,2}\\d{1,4})\\s+([A-Z]{3})[-\\s]+([A-Z]{3})\\s+${TIME}L?[-\\s]+${TIME}`,
);
const REPORT = new RegExp(`\\b(?:${REPORT_LABEL})[\\s:.]*${TIME}`);
const RELEASE = new RegExp(`\\b(?:${RELEASE_LABEL})[\\s:.]*${TIME}`);

/** "0805" and "8:05" as "08:05". Some systems write half past midnight as 2430. */
export function toClock(printed: string | undefined): string | undefined {
  const digits = printed?.replace(':', '').padStart(4, '0');
  return digits && `${String(Number(digits.slice(0, 2)) % 24).padStart(2, '0')}:${digits.slice(2)}`;
}

/** A page's rows in reading order, down each column of pairings in turn. */
export function pairingRows(lines: Line[]): string[] {
  const routes = lines.flatMap(({ words }) =>
    words.filter(
      (word, index) =>
        /^[A-Z]{3}\b/.test(word.text) && /^[A-Z]{3}[-\s]+[A-Z]{3}\s\d/.test(rowText(words.slice(index, index + 4))),
    ),
  );
  return splitAt(lines, routes)
    .flat()
    .map(({ words }) => rowText(words));
}

export const startsPairing = (row: string): boolean => TITLE.test(row);

export const isSector = (row: string): boolean => LEG.test(row);

/** Pairings run on across columns and pages, so this takes the rows of them all. */
export function readPairings(rows: string[]): Pairing[] {
  const pairings: Pairing[] = [];
  let report: string | undefined;
  for (const row of rows) {
    const [, day, deadhead, flightNo, dep, arr, depTime, arrTime] = LEG.exec(row) ?? [];
    const title = day ? null : TITLE.exec(row);
    if (title) pairings.push({ id: title[1] ?? title[2] ?? '', legs: [] });
    const legs = pairings.at(-1)?.legs ?? [];
    if (day)
      legs.push({
        day: Number(day),
        flightNo,
        dep,
        arr,
        report,
        depTime: toClock(depTime),
        arrTime: toClock(arrTime),
        deadhead: deadhead ? true : undefined,
      });
    const [last, release] = [legs.at(-1), toClock(RELEASE.exec(row)?.[1])];
    if (last && release) last.release = release;
    report = toClock(REPORT.exec(row)?.[1]) ?? (day || title ? undefined : report);
  }
  return pairings.filter(({ legs }) => legs.length > 0);
}
