import { z } from 'zod';

const hours = (most: number) => z.number(`Enter hours, from 1 to ${most}.`).min(1).max(most);
const whole = (least: number, most: number) =>
  z.int(`Enter a whole number, from ${least} to ${most}.`).min(least).max(most);

/** Every figure that a rule can have, with the values that it may take. */
export const FIGURE_RULES = {
  restAtBase: hours(48),
  restAway: hours(48),
  timeDifference: hours(12),
  restAfterCrossing: hours(96),
  longDuty: hours(24),
  restAfterLongDuty: hours(96),
  longestPeriod: hours(24),
  duty7: hours(168),
  duty14: hours(336),
  duty28: hours(672),
  block28: hours(672),
  blockYear: hours(2000),
  block12Months: hours(2000),
  standbyPercent: whole(0, 100),
  recovery: hours(168),
  recoveryNights: whole(0, 7),
  recoveryApart: hours(336),
  recoveryDays: whole(2, 14),
};

/** A check whose figures are absent is not made. */
export const figuresSchema = z
  .object(FIGURE_RULES)
  .partial()
  .required({ restAtBase: true, restAway: true, standbyPercent: true });

export type RuleFigures = z.infer<typeof figuresSchema>;
export type FigureName = keyof RuleFigures;

export interface Rule {
  name: string;
  /** Rest is never shorter than the duty before it. */
  restMatchesDuty: boolean;
  figures: RuleFigures;
}

export const PRESET_IDS = ['easa', 'faa'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/**
 * From Regulation (EU) 83/2014 with CS-FTL.1 (the 2014 text), and 14 CFR 121.467. A roster seldom says whether a
 * standby is at the airport or at home, so both presets count it in full.
 */
export const PRESETS: Record<PresetId, Rule> = {
  easa: {
    name: 'EASA',
    restMatchesDuty: true,
    figures: {
      restAtBase: 12,
      restAway: 10,
      timeDifference: 4,
      restAfterCrossing: 14,
      duty7: 60,
      duty14: 110,
      duty28: 190,
      block28: 100,
      blockYear: 900,
      block12Months: 1000,
      standbyPercent: 100,
      recovery: 36,
      recoveryNights: 2,
      recoveryApart: 168,
    },
  },
  faa: {
    name: 'FAA',
    restMatchesDuty: false,
    figures: {
      restAtBase: 10,
      restAway: 10,
      longDuty: 14,
      restAfterLongDuty: 12,
      longestPeriod: 14,
      standbyPercent: 100,
      recovery: 24,
      recoveryDays: 7,
    },
  },
};
