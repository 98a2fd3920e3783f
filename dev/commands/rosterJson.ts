import type { Roster } from '@/lib/roster';
import type { Instant } from '@/lib/time';

const iso = (at: Instant | null) => (at === null ? undefined : new Date(at).toISOString().replace('.000', ''));

/** A roster as `npm run read:roster` prints it, and as the fixtures' answers are written. */
export function rosterJson(roster: Roster | undefined) {
  if (!roster) return { error: 'no_duties' };
  return {
    timesAre: roster.timesAre,
    basisSource: roster.basisSource,
    span: roster.span,
    blockTotal: roster.blockTotal,
    duties: roster.duties.map((duty) => ({
      date: duty.date,
      type: duty.type,
      code: duty.code ?? undefined,
      flightNo: duty.flightNo ?? undefined,
      depIata: duty.depIata ?? undefined,
      arrIata: duty.arrIata ?? undefined,
      reportAt: iso(duty.reportAt),
      reportEstimated: duty.reportEstimated || undefined,
      depAt: iso(duty.depAt),
      arrAt: iso(duty.arrAt),
      releaseAt: iso(duty.releaseAt),
      warnings: duty.warnings,
    })),
    flagged: roster.flagged.map(({ entry, error }) => ({ text: entry.text, error })),
  };
}
