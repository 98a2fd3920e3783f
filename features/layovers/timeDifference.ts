import { zoneOf } from '@/lib/airports';
import type { DisplaySettings } from '@/lib/duty';
import { lengthText, MINUTE, offsetMinutes, type Instant } from '@/lib/time';

/** "5 h behind LHR". Undefined when either zone is unknown. */
export function differenceFromBase(at: Instant, iata: string, { baseIata, airportZones }: DisplaySettings) {
  const [there, home] = [zoneOf(iata, airportZones), zoneOf(baseIata, airportZones)];
  if (!there || !home) return undefined;
  const minutes = offsetMinutes(at, there) - offsetMinutes(at, home);
  if (minutes === 0) return `Same time as ${baseIata}`;
  return `${lengthText(Math.abs(minutes) * MINUTE)} ${minutes > 0 ? 'ahead of' : 'behind'} ${baseIata}`;
}
