// Running text breaks anywhere: in a list, in a label, or between a label and its value.
import { findDates } from './dates';
import type { PrintedTotal } from './totals';
import { AIRPORT_LIST, LABEL, totalNamed } from './vocabulary';

/** Moves a label that a row's end cuts off ("Dates", then "off: 1, 2") down to the rest of it. */
export function mendLabels(texts: string[]): string[] {
  const broken = texts.map((text, index) => {
    const [, end, words = '', colon] = /[.,;] ((?:[\d:.]*\d ?)?([A-Z]+(?: [A-Z]+)?)?(:?))$/.exec(text) ?? [];
    if (!end) return '';
    const next = texts[index + 1] ?? '';
    if (colon) return /^\d/.test(next) && totalNamed(words) ? end : '';
    const rest = (words ? /^[A-Z]+/ : /^[A-Z ]+(?=[.,;](?!\.)|$)/).exec(next)?.[0];
    return rest && totalNamed(`${words} ${rest}`.trim()) ? end : '';
  });
  if (!broken.some(Boolean)) return texts;
  return texts.map((text, index) =>
    `${broken[index - 1] ?? ''} ${text.slice(0, text.length - (broken[index]?.length ?? 0))}`.trim(),
  );
}

function continuesList({ total, value }: PrintedTotal, text: string): boolean {
  if (total === 'layovers')
    return AIRPORT_LIST.test(text) || (!LABEL.test(text) && (value.endsWith(',') || /^[^\d:]*\([A-Z]{3}\)/.test(text)));
  const dates = findDates(text, true);
  return (
    dates.length > 0 &&
    !/[A-Z]{4}/.test(text.slice(0, dates[0]?.start).replace(/\w+DAY/, '')) &&
    dates.every(({ end }, index) => !/\w/.test(text.slice(end, dates[index + 1]?.start)))
  );
}

/** The start of a row that carries on the list above it, up to the next label. */
export function restOfList(list: PrintedTotal | undefined, text: string): string {
  if (list?.total !== 'layovers' && list?.total !== 'offDates') return '';
  const opening = AIRPORT_LIST.test(text)
    ? text
    : text
        .split(LABEL, 1)
        .join()
        .replace(/\b[A-Z]{4,}:.*/, '');
  return continuesList(list, opening) ? opening : '';
}
