import { distanceKm } from '../airports';

const TAXI_AND_CLIMB_MINUTES = 35;
const CRUISE_KM_PER_MINUTE = 14;

/**
 * How far a block time is from what the distance suggests: up to 1 is plausible, allowing for winds, turboprops and
 * long taxiing. It is 0 where the distance says nothing, as for a return to origin.
 */
export function blockMisfit(from: string | null, to: string | null, minutes: number): number {
  const km = distanceKm(from, to);
  if (!km) return 0;
  const usual = TAXI_AND_CLIMB_MINUTES + km / CRUISE_KM_PER_MINUTE;
  return minutes < usual ? (usual - minutes) / (20 + usual * 0.17) : (minutes - usual) / (35 + usual * 0.22);
}
