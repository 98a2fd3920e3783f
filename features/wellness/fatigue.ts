import { z } from 'zod';
import { sumOf } from '@/lib/lists';
import type { DateKey } from '@/lib/time';
import { typedNumber } from '@/lib/typedNumber';

export const MOST_HOURS = { sleepHours: 24, hoursAwake: 72 };

const hours = (most: number) => typedNumber(z.number(`Enter hours from 0 to ${most}, like 7.5.`).min(0).max(most));
const scale = z.int('Choose from 1 to 5.').min(1).max(5);

export const checkInSchema = z.object({
  sleepHours: hours(MOST_HOURS.sleepHours),
  sleepQuality: scale,
  stress: scale,
  mood: scale,
  hoursAwake: hours(MOST_HOURS.hoursAwake),
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type Factor = keyof CheckIn;
export type Level = 'low' | 'moderate' | 'high';

export interface WellnessEntry extends CheckIn {
  date: DateKey;
  fatigueScore: number;
  level: Level;
}

/** The score at which each level starts. */
export const LEVEL_STARTS = { moderate: 35, high: 65 };

export const levelOf = (score: number): Level =>
  score < LEVEL_STARTS.moderate ? 'low' : score < LEVEL_STARTS.high ? 'moderate' : 'high';

/** What each answer adds to the score, the most first. */
export function contributions(checkIn: CheckIn): { factor: Factor; points: number }[] {
  const { sleepHours, sleepQuality, stress, mood, hoursAwake } = checkIn;
  const points = {
    sleepHours: 10 * Math.max(0, 8 - sleepHours),
    sleepQuality: 8 * (5 - sleepQuality),
    stress: 6 * (stress - 1),
    mood: 6 * (5 - mood),
    hoursAwake: 3 * Math.max(0, hoursAwake - 12),
  };
  return checkInSchema
    .keyof()
    .options.map((factor) => ({ factor, points: withoutNoise(points[factor]) }))
    .sort((a, b) => b.points - a.points);
}

/** 10 × (8 − 7.65) comes out as 3.4999…, which would round the wrong way. */
const withoutNoise = (points: number) => Number(points.toFixed(6));

/** The score is a whole number, and the level goes by the score as shown. */
export function fatigueOf(checkIn: CheckIn): Pick<WellnessEntry, 'fatigueScore' | 'level'> {
  const fatigueScore = Math.min(100, Math.round(withoutNoise(sumOf(contributions(checkIn), ({ points }) => points))));
  return { fatigueScore, level: levelOf(fatigueScore) };
}
