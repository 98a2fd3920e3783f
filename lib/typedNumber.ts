import { z } from 'zod';

/** A form field's text as a number that obeys `rule`. Many regions' keypads offer only a decimal comma. */
export function typedNumber<Rule extends z.ZodType<number, number>>(rule: Rule) {
  return z
    .string()
    .transform((text) => (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN))
    .pipe(rule);
}
