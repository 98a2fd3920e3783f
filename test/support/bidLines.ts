import { addDays, addMonths, datesIn, monthSpan } from '@/lib/time';

export const BASE = 'CLT';
// Some are also weekdays or words.
const CITIES = 'BOS DEN SAT SUN DAY LAX MIA ORD SEA JFK PHX YYZ MSP JAN FAR'.split(' ');

/** Repeatable choices from a seed. */
export function dice(seed) {
  let state = seed;
  const int = (from, to) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return from + (((mixed ^ (mixed >>> 14)) >>> 0) % (to - from + 1));
  };
  const pick = (...options) => options[int(0, options.length - 1)];
  const shuffle = (items) =>
    items
      .map((item) => [int(0, 9999), item])
      .sort((a, b) => a[0] - b[0])
      .map(([, item]) => item);
  return { int, pick, shuffle, maybe: () => pick(true, false) };
}

function inventDays({ int, pick }, dates, kind) {
  const days = Array.from({ length: int(0, 2) }, () => ({ off: true }));
  while (days.length < dates.length) {
    const length = Math.min(int(days.length < 3 ? 2 : 1, 4), dates.length - days.length);
    const id = int(100, 999);
    let from = BASE;
    for (let day = 1; day <= length; day++) {
      const to = day < length ? pick(...CITIES.filter((city) => city !== from)) : BASE;
      days.push(kind === 'reserve' ? { reserve: true } : { id, first: day === 1, length, from, to });
      from = to;
    }
    days.push(...Array.from({ length: int(2, 5) }, () => ({ off: true })));
  }
  return dates.map((date, index) => ({ ...days[index], date }));
}

/** A month of lines, with everything that a package could print about them. */
export function inventPackage(random, count = random.int(8, 24)) {
  const { int, pick } = random;
  const month = addMonths('2027-01', int(0, 23));
  const { from, to } = monthSpan(month);
  const period = pick(
    { from, to },
    { from, to },
    { from: addDays(from, -1), to: addDays(to, 1) },
    { from: addDays(from, 1), to },
  );
  const dates = datesIn(period);
  const [first, width, prefix] = [pick(1, 101, 2001), pick(1, 1, 4), pick('', '', '', 'L')];
  const lines = Array.from({ length: count }, (_, index) => {
    const kind = index < count - 2 ? 'flying' : 'reserve';
    const days = inventDays(random, dates, kind);
    const offDates = days.filter(({ off }) => off).map(({ date }) => date);
    return {
      lineNo: prefix + String(first + index + Math.floor(index / 5)).padStart(width, '0'),
      kind,
      // Whole hundredths of an hour, and the first shows whether a dotted total is decimal.
      creditMinutes: int(65, 95) * 60 + 3 * (index === 0 ? 15 : int(0, 19)),
      daysOff: offDates.length,
      layovers: [...new Set(days.map((day) => day.to).filter((city) => city && city !== BASE))].sort(),
      offDates,
      days,
    };
  });
  return { month, period, dates, lines };
}
