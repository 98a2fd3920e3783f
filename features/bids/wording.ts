import { cityOf } from '@/lib/airports';
import type { BidLine, LineKind } from '@/lib/bids/line';
import { distinct } from '@/lib/lists';
import { counted, dotted } from '@/lib/text';
import { clockText } from '@/lib/time';
import type { Measure } from './view';

export const KIND_NAMES: Record<LineKind, string> = { flying: 'Flying', reserve: 'Reserve', other: 'Other' };
export const REVISION_NAMES = { added: 'New', changed: 'Changed', withdrawn: 'Withdrawn' };
export const SUBMITS_NOTHING = 'Crosscheck submits nothing. Enter this bid in your airline’s system before it closes.';

export const hoursText = (minutes: number | null): string =>
  minutes === null ? '–' : clockText(minutes).replace(/^0/, '');

export const MEASURE_WORDS: Record<Measure, { name: string; say(value: number): string }> = {
  credit: { name: 'Credit', say: (value) => `${hoursText(value)} credit` },
  daysOff: { name: 'Days off', say: (value) => `${counted(value, 'day')} off` },
  creditPerDay: { name: 'Credit per day', say: (value) => `${hoursText(value)} a working day` },
  weekendsOff: { name: 'Weekends off', say: (value) => `${counted(value, 'weekend')} off` },
  longestBreak: { name: 'Longest break', say: (value) => `${value}-day break` },
};

export const measureText = (measure: Measure, value: number | null): string =>
  value === null ? `${MEASURE_WORDS[measure].name} unknown` : MEASURE_WORDS[measure].say(value);

export const totalsText = ({ creditMinutes, daysOff }: Pick<BidLine, 'creditMinutes' | 'daysOff'>): string =>
  dotted(measureText('credit', creditMinutes), measureText('daysOff', daysOff));

export const layoversText = ({ layovers }: Pick<BidLine, 'layovers'>): string =>
  layovers ? distinct(layovers.map(cityOf)).join(', ') || 'No layovers' : 'Layovers unknown';
