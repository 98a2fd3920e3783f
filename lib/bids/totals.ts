import { clockText } from '../time';
import { findDates } from './dates';
import { ANY_LABEL, LABEL, MINUTES_LABEL, OVERALL, totalNamed, type Total } from './vocabulary';

export interface PrintedTotal {
  total: Total;
  /** A number, or a list of dates or airports. */
  value: string;
  /** Its label says that it covers the whole line. */
  overall?: boolean;
}

const HOURS_UNIT = '(?:HOURS|HRS?|H)(?![A-Z])';
const HOURS = `(\\d{1,5})(?:[:+](\\d\\d)(?::00)?|[.,](\\d\\d?)| ?${HOURS_UNIT}(?:,| AND)?\\s?(\\d\\d?) ?(?:MINUTES|MINS?|M)\\b| ?H ?(\\d\\d))?(?!\\d|[:.]\\d)(?: ?${HOURS_UNIT})?`;
const ONLY_HOURS = new RegExp(`^${HOURS}\\*?$`);
const VALUE_AFTER = new RegExp(`^[\\s:=>.#(-]*(${HOURS})(?![A-Z])`);
const VALUE_BEFORE = new RegExp(`(^|[^A-Z\\s:]\\s|\\t|\\(|(\\s))(${HOURS}) (?:OF )?$`);
/** "Block/Credit: 60:00/70:00". */
const PAIRED = new RegExp(`\\b(${ANY_LABEL}) ?/ ?(${ANY_LABEL})[\\s:=]+([\\d:.]+) ?/ ?(?=\\d)`, 'g');
/** A list ends at the next label, known or not. */
const NEXT_LABEL = /\s[A-Z]{4,}:.*/;
const TRANSLATION = /^ ?\/ ?[A-Z]+( [A-Z]+)*/;

const MINUTES_AFTER = new RegExp(`^[\\s,;]+${MINUTES_LABEL}[\\s:=]+(\\d\\d?)\\b|^\\s(\\d\\d)(?=\\t|$)`);
/** "Credit hrs 78, credit mins 30" names its total twice. */
const LABEL_REPEATED = /\b([A-Z]+)( \(?H[A-Z]*\W+\d+\W+)\1 (?=\(?M)/g;

/** Rewrites a total that is given in minutes, or as hours and minutes apart. */
export function inHours(label: string, value: string): string {
  if (value.includes(':') || !/credit|pay|block|away/.test(totalNamed(label) ?? '')) return value;
  const [, hours, minutes] = /^(\d+)\s(\d\d?)$/.exec(value) ?? [];
  if (minutes) return `${hours}:${minutes.padStart(2, '0')}`;
  return /(?<!HRS?.)\b(MINUTES|MINS)\b|\(MIN\)/.test(label) && /^\d+$/.test(value) ? clockText(Number(value)) : value;
}

/** How many dates a text starts with, before any other word. */
function leadingDates(text: string): number {
  const dates = findDates(text, true);
  const stop = dates.findIndex(({ start }, index) => /[A-Z]{4}|\d/.test(text.slice(dates[index - 1]?.end ?? 0, start)));
  return stop < 0 ? dates.length : stop;
}

/** "14" is a count, and "1, 2, 8-10" or "03 MAR" is a list. */
export function isDateList(text: string): boolean {
  if (/^\d*$/.test(text)) return false;
  return leadingDates(text) > (findDates(text, true)[0]?.month ? 0 : 2) || /^\W*\d\d?-\d/.test(text);
}

/** The totals in a row's text. A value follows its label ("Credit: 78:30") or leads it ("14 days off"). */
export function labelledTotals(text: string): PrintedTotal[] {
  if (!LABEL.test(text)) return [];
  const unpaired = /[A-Z] ?\/ ?[A-Z].*\d ?\//.test(text) ? text.replace(PAIRED, '$1: $3\t$2: ') : text;
  const parts = (/ \(?H/.test(text) ? unpaired.replace(LABEL_REPEATED, '$1$2') : unpaired).split(LABEL);
  const found: PrintedTotal[] = [];
  let before = parts[0] ?? '';
  for (let index = 1; index < parts.length; index += 2) {
    const [label = '', rest = ''] = [parts[index], parts[index + 1]];
    const after = TRANSLATION.test(rest) && !VALUE_BEFORE.test(before) ? rest.replace(TRANSLATION, '') : rest;
    const total = totalNamed(label) ?? 'other';
    const list = after.replace(/^[\s:=>.]+/, '');
    const following = VALUE_AFTER.exec(after);
    const [, , afterWord, leading] = (!/^[:=>]/.test(after) && VALUE_BEFORE.exec(before)) || [];
    const leads = leading && (!following || (!afterWord && /\D/.test(leading) !== (total === 'daysOff')));
    const [, count, dates = ''] = /^\(?(\d\d?)(?:\):?|:| ?\(| -)\s?(.*)/.exec(list) ?? [];
    before = leads ? after.trimStart() : after;
    if (total === 'daysOff' && count && isDateList(dates))
      found.push({ total, value: count }, { total: 'offDates', value: dates });
    else if (total === 'daysOff' && !leads && /^\w/.test(list) && isDateList(list.split('\t')[0] ?? ''))
      found.push({ total: 'offDates', value: list.replace(NEXT_LABEL, '') });
    else if (total === 'layovers' || total === 'offDates') found.push({ total, value: list.replace(NEXT_LABEL, '') });
    else if (leads) found.push({ total, value: inHours(label, leading) });
    else if (following) {
      let beyond = after.slice(following[0].length);
      // In "CR 78 30 OFF 14" the next label has a value of its own, so 30 is not one.
      const closed = /^\W*[\d:.]+\W*$/.test(parts[index + 3] ?? '') ? beyond.trimEnd() : beyond;
      const minutes =
        total !== 'daysOff' && total !== 'other' && /^\d{1,3}$/.test(following[1] ?? '') && MINUTES_AFTER.exec(closed);
      if (minutes) beyond = beyond.slice(minutes[0].length);
      const value = inHours(label, minutes ? `${following[1]} ${minutes[1] ?? minutes[2]}` : (following[1] ?? ''));
      const overall = OVERALL.test(label) || /^TOTAL/.test(text);
      found.push({ total, value, overall });
      // In "Regular 14 days off 4 trips" either number could be the label's, so both are kept.
      if (leading && /^ [A-Z]/.test(beyond) && /\D/.test(leading) === /\D/.test(value))
        found.push({ total, value: leading, overall });
      before = beyond.trimStart();
    }
  }
  return found;
}

/** Dotted totals are decimal hours if any fraction exceeds .59, and otherwise hours and minutes. */
export function dottedHoursIn(values: string[]): 'decimal' | 'minutes' | null {
  const fractions = values.flatMap((value) => ONLY_HOURS.exec(value)?.[3]?.padEnd(2, '0') ?? []);
  if (fractions.length === 0) return null;
  return fractions.some((fraction) => Number(fraction) > 59) ? 'decimal' : 'minutes';
}

/** Reads "78:30", "78.30", "78.5", "78h30", "7830" and "78". NaN for anything else. */
export function toMinutes(value: string, decimal: boolean): number {
  const [, whole = '', sixtieths, dotted, ...spelled] = ONLY_HOURS.exec(value) ?? [];
  // Spreadsheets shorten 68.10 to 68.1.
  const fraction = sixtieths ?? dotted?.padEnd(2, '0') ?? spelled.find(Boolean);
  if (dotted && decimal) return Math.round(Number(whole) * 60 + Number(fraction) * 0.6);
  const [hours, minutes] =
    !fraction && whole.length > 3 ? [whole.slice(0, -2), whole.slice(-2)] : [whole, fraction ?? 0];
  return whole && Number(minutes) < 60 ? Number(hours) * 60 + Number(minutes) : NaN;
}
