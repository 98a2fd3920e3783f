import { z } from 'zod';
import { DUTY_TYPES, isSector, showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import type { Clock, Entry } from '@/lib/roster';
import { addDays, clockText, datesIn, daysBetween, parseClock, type DateKey, type Instant } from '@/lib/time';

const MOST_DAYS_OFF = 366;

const sectorFields = z.object({
  dutyId: z.string(),
  deadhead: z.boolean(),
  flightNo: z.string(),
  from: z.string(),
  to: z.string(),
  dep: z.string(),
  arr: z.string(),
});

/** One duty period as it is typed. */
export const dutyFormSchema = z
  .object({
    type: z.enum(DUTY_TYPES),
    date: z.string(),
    /** The last of several days off. */
    until: z.string(),
    label: z.string(),
    place: z.string(),
    report: z.string(),
    release: z.string(),
    sectors: z.array(sectorFields),
  })
  .superRefine((values, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    const needTime = (text: string, ...path: (string | number)[]) =>
      parseClock(text) === null && refuse('Enter a 24-hour time, like 0815.', ...path);
    if (!values.date) refuse('Choose a date.', 'date');
    if (values.type === 'off') {
      if (values.until && values.until < values.date) refuse('The last day is before the first.', 'until');
      if (values.until && daysBetween(values.date, values.until) >= MOST_DAYS_OFF)
        refuse('Add at most a year at a time.', 'until');
      return;
    }
    if (values.report || (values.release && !isSector(values))) needTime(values.report, 'report');
    if (values.release) needTime(values.release, 'release');
    if (!isSector(values)) return;
    values.sectors.forEach((sector, index) => {
      for (const end of ['from', 'to'] as const) if (!sector[end]) refuse('Choose an airport.', 'sectors', index, end);
      for (const end of ['dep', 'arr'] as const)
        if (end === 'dep' || sector.arr) needTime(sector[end], 'sectors', index, end);
    });
  });

export type DutyValues = z.infer<typeof dutyFormSchema>;

export const blankSector = (from: string, to = ''): DutyValues['sectors'][number] => ({
  dutyId: '',
  deadhead: false,
  flightNo: '',
  from,
  to,
  dep: '',
  arr: '',
});

export function blankValues(date: DateKey, place: string): DutyValues {
  return { type: 'flight', date, until: '', label: '', place, report: '', release: '', sectors: [blankSector(place)] };
}

export function valuesOfPeriod({ first, last, duties }: DutyPeriod, settings: DisplaySettings): DutyValues {
  const clock = (at: Instant | null, iata: string | null) => (at ? showTime(at, iata, settings).clock : '');
  const startAt = first.reportEstimated ? first.depAt : first.reportAt;
  const blank = blankValues(
    startAt ? showTime(startAt, first.depIata, settings).date : first.date,
    first.depIata ?? settings.baseIata,
  );
  const sectors = duties.filter(isSector).map(({ id, type, flightNo, depIata, arrIata, depAt, arrAt }) => ({
    dutyId: id,
    deadhead: type === 'deadhead',
    flightNo: flightNo ?? '',
    from: depIata ?? '',
    to: arrIata ?? '',
    dep: clock(depAt, depIata),
    arr: clock(arrAt, arrIata),
  }));
  return {
    ...blank,
    type: first.type,
    label: first.label ?? '',
    report: first.reportEstimated ? '' : clock(first.reportAt, first.depIata),
    release: clock(last.releaseAt, last.arrIata ?? last.depIata),
    sectors: sectors.length > 0 ? sectors : blank.sectors,
  };
}

/** Whatever could be read of a roster's row, for the user to complete. */
export function valuesOfEntry(entry: Entry, baseIata: string): DutyValues {
  const clock = (time: Clock | undefined) => (time ? clockText(time.minutes) : '');
  const date = entry.date ? addDays(entry.date, (entry.report ?? entry.dep)?.dayMark ?? 0) : '';
  const sector = {
    deadhead: entry.type === 'deadhead',
    flightNo: entry.flightNo ?? '',
    dep: clock(entry.dep),
    arr: clock(entry.arr),
  };
  return {
    ...blankValues(date, entry.from ?? baseIata),
    type: entry.type === 'marker' ? 'flight' : entry.type,
    label: entry.label ?? '',
    report: clock(entry.report),
    release: clock(entry.release),
    sectors: [{ ...blankSector(entry.from ?? '', entry.to), ...sector }],
  };
}

/** Typed duties become the same entries as a roster's rows, so that one resolver and one cross-check serve both. */
export function entriesOf(values: DutyValues): Entry[] {
  const { type, date, sectors } = values;
  const clock = (text: string) => {
    const minutes = parseClock(text);
    return minutes === null ? undefined : { minutes, date };
  };
  const common = { type, date, text: '', warnings: [] };
  const [report, release, label] = [clock(values.report), clock(values.release), values.label.trim() || undefined];
  if (type === 'off')
    return datesIn({ from: date, to: values.until || date }).map((day) => ({ ...common, date: day, label }));
  if (!isSector(values)) return [{ ...common, label, from: values.place, report, release }];
  return sectors.map(({ deadhead, flightNo, from, to, dep, arr }, index) => ({
    ...common,
    type: deadhead ? 'deadhead' : 'flight',
    flightNo: flightNo.replace(/\s/g, '').toUpperCase() || undefined,
    from,
    to,
    report: index === 0 ? report : undefined,
    dep: clock(dep),
    arr: clock(arr),
    release: index === sectors.length - 1 ? release : undefined,
  }));
}
