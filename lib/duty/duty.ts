import { sumOf } from '../lists';
import { MINUTE, type DateKey, type Instant } from '../time';

export const GROUND_TYPES = ['standby', 'reserve', 'training', 'off'] as const;
export const DUTY_TYPES = ['flight', ...GROUND_TYPES, 'deadhead'] as const;
export type DutyType = (typeof DUTY_TYPES)[number];
export type GroundType = (typeof GROUND_TYPES)[number];

export const DUTY_TYPE_NAMES: Record<DutyType, string> = {
  flight: 'Flight',
  standby: 'Standby',
  reserve: 'Reserve',
  training: 'Training',
  off: 'Day off',
  deadhead: 'Deadhead',
};

/** What a roster or the duty form says about one sector, ground duty or day off. */
export interface DutyFacts {
  /** The roster date that the duty reports on, which need not be the UTC or local date. */
  date: DateKey;
  type: DutyType;
  /** A ground duty's code as printed, and the roster's words for it. */
  code: string | null;
  label: string | null;
  flightNo: string | null;
  /** For a timed ground duty, where it takes place. */
  depIata: string | null;
  arrIata: string | null;
  reportAt: Instant | null;
  depAt: Instant | null;
  arrAt: Instant | null;
  releaseAt: Instant | null;
  /** The report time is the first departure less the report offset. */
  reportEstimated: boolean;
}

export interface Duty extends DutyFacts {
  id: string;
  source: 'manual' | 'pdf';
  importBatchId: string | null;
  /** The user changed it after it was imported. */
  edited: boolean;
  notes: string;
}

/** An all-day duty about which nothing more is known. */
export function bareDuty(date: DateKey, type: DutyType): DutyFacts {
  return {
    date,
    type,
    code: null,
    label: null,
    flightNo: null,
    depIata: null,
    arrIata: null,
    reportAt: null,
    depAt: null,
    arrAt: null,
    releaseAt: null,
    reportEstimated: false,
  };
}

export const isSector = ({ type }: { type: DutyType }): boolean => type === 'flight' || type === 'deadhead';

/** Deadheads do not count. */
export function blockMinutes(duties: readonly DutyFacts[]): number {
  return sumOf(duties, ({ type, depAt, arrAt }) =>
    type === 'flight' && depAt && arrAt ? (arrAt - depAt) / MINUTE : 0,
  );
}

/** "ZQ232 LHR → DEL", or "Home Standby". */
export function dutyName(duty: DutyFacts): string {
  if (isSector(duty)) return `${duty.flightNo ?? DUTY_TYPE_NAMES[duty.type]} ${duty.depIata} → ${duty.arrIata}`;
  return duty.label ?? DUTY_TYPE_NAMES[duty.type];
}
