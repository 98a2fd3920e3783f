import { DAY_OFF, DAY_UNKNOWN, type BidPackage } from '@/lib/bids';
import { datesIn } from '@/lib/time';

/** A package as `npm run read:bids` prints it. Whatever the package does not print is left out. */
export function bidsJson(read: BidPackage | null) {
  if (!read) return { error: 'no_lines' };
  const dates = datesIn(read.period);
  return {
    month: read.month,
    periodStart: read.period.from,
    periodEnd: read.period.to,
    lines: read.lines.map(({ days, ...line }) => {
      const known = days.includes(DAY_OFF) || !days.includes(DAY_UNKNOWN);
      const offDates = known ? dates.filter((_, index) => days[index] === DAY_OFF) : null;
      return Object.fromEntries(Object.entries({ ...line, offDates }).filter(([, value]) => value !== null));
    }),
    unread: read.unread,
  };
}
