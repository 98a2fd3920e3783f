// A list of trips or whole pairings may follow a grid. Their text stands under its days, but belongs to none of them.
import type { Word } from '../pdf';
import { findDates } from './dates';
import { ID, startsPairing, TIME } from './pairings';
import { rowText } from './pieces';
import { labelledTotals } from './totals';
import { LABELLED_NUMBER, NUMBER_CELL, PAIRING_LABEL, RELEASE_LABEL, REPORT_LABEL, SUMMARY } from './vocabulary';

export type Detail = 'list' | 'pairings';

const LONGEST_ROW = { words: 20, characters: 250 };
/** Fewer hours than this could be a time of day or one trip's credit. */
export const TRIP_HOURS = 40;

const MAY_OPEN = new RegExp(`^(?:${PAIRING_LABEL}|${REPORT_LABEL}|FLT|FLIGHT)`, 'i');
const HEADING = `(?:${PAIRING_LABEL}|${REPORT_LABEL}|${RELEASE_LABEL}|FLT|FLIGHT|DEP|ARR|FROM|TO|START|END|DATES?|DA?YS?|ROUTE|ROUTING|CREDIT|LAYOVERS)\\b`;
const OPENINGS = [
  `(?:${PAIRING_LABEL})(?:S$| (?:DETAILS?|LIST|LISTING|SUMMARY)\\b)`,
  `(?:${PAIRING_LABEL})[ :#]+${ID}\\s(?!.*(?:${PAIRING_LABEL})).*\\b(?:\\d-DAY|${REPORT_LABEL})`,
  `${ID}\\s(?:\\S+\\s){0,6}?(?:${REPORT_LABEL})[ :.]*${TIME}`,
  `(?!DAY OFF|(?:(?:FLT|TRIP|DAY)\\b.*){3})(?:${HEADING}\\D*?\\b){3}\\D*$`,
].map((form) => new RegExp(`^(?!(?:.*\\b(?:${REPORT_LABEL})){2})${form}`));
const SECTOR = /\b[A-Z]{3}[-\s]+[A-Z]{3}\s\d\d?:?\d\d|(\b[A-Z]{3}\s\d\d?:\d\d\s?){2}/;

/** Whether a row could be a line's own, by its number or its totals. A pairing has layovers of its own. */
function resumesLines(text: string, above: Detail): boolean {
  const totalled = labelledTotals(text).some(({ total, value }) =>
    total === 'layovers'
      ? above === 'list' && /^[A-Z /]+:/.test(text)
      : /credit|pay/.test(total)
        ? parseInt(value) > TRIP_HOURS && parseInt(value) < 200
        : /off/i.test(total),
  );
  if (totalled || LABELLED_NUMBER.test(text) || SUMMARY.test(text)) return true;
  return (
    NUMBER_CELL.test(text.split(/\s/, 1).join()) && !SECTOR.test(text) && !findDates(text).some(({ month }) => month)
  );
}

/** The details that a row opens or carries on. */
export function detailOf(words: Word[], above: Detail | undefined): Detail | undefined {
  if (
    words.length > LONGEST_ROW.words ||
    !(above || words.some(({ text }) => text.length > 2 && text >= 'A' && MAY_OPEN.test(text)))
  )
    return undefined;
  const text = rowText(words).slice(0, LONGEST_ROW.characters);
  if (OPENINGS.some((opening) => opening.test(text)))
    return startsPairing(text) && MAY_OPEN.test(text) ? 'pairings' : (above ?? 'list');
  return above && !resumesLines(text, above) ? above : undefined;
}
