import { z } from 'zod';
import type { DutyPeriod } from '@/lib/duty';
import { restText, type Rest } from '@/lib/limits';
import { dotted } from '@/lib/text';
import { dayText, type DateKey } from '@/lib/time';
import { documentName, type CrewDocument } from './documents';

export const ownItemSchema = z.object({
  /** Empty until it is stored. */
  id: z.string(),
  label: z.string().trim().min(1, 'Name the item.').max(60, 'Use at most 60 characters.'),
  required: z.boolean(),
});

export type OwnItem = z.infer<typeof ownItemSchema>;

export interface Tick {
  dutyId: string;
  itemId: string;
  done: number;
  basis: string;
}

export interface ChecklistItem extends OwnItem {
  done: boolean;
  detail?: string;
  /** The app ticks it, and the user cannot change that. */
  automatic?: boolean;
  /** What ticking it acknowledges. */
  flag?: { title: string; text: string };
  document?: CrewDocument;
  /** The facts that a tick applies to. It lapses when they change. */
  basis?: string;
}

export interface Checklist {
  period: DutyPeriod;
  items: ChecklistItem[];
  /** How many required items are not done. The duty is Ready at none. */
  left: number;
}

type Unticked = Omit<ChecklistItem, 'done'>;

const STANDARD_ITEMS = {
  passport: 'Passport',
  licence: 'Licence',
  uniform: 'Uniform',
  torch: 'Torch',
  manuals: 'Manuals current',
};

function restItem(rest: Rest, { reportAt, endAt, date }: DutyPeriod): Unticked {
  const text = [`${dotted(restText(rest), rest.rule)}.`, rest.note, rest.doubt].filter(Boolean).join(' ');
  const basis = [rest.verdict, rest.length, rest.needed, reportAt ?? date, endAt].join();
  const item = { id: 'rest', required: true, basis };
  if (rest.verdict === 'enough') return { ...item, label: 'Enough rest', detail: text, automatic: true };
  if (rest.verdict === 'unknown') return { ...item, label: 'I’ve checked my rest', detail: text };
  return { ...item, label: 'I know my rest is short', flag: { title: 'Short rest', text } };
}

function expiryItem(document: CrewDocument, tripEnd: DateKey): Unticked {
  const name = documentName(document);
  return {
    id: document.id,
    label: `${name} isn’t needed`,
    required: true,
    document,
    basis: [document.expiresOn, tripEnd].join(),
    flag: {
      title: `${name} doesn’t cover this trip`,
      text: `Its expiry date is ${dayText(document.expiresOn, 'dated')}, and the trip ends on ${dayText(tripEnd, 'dated')}.`,
    },
  };
}

interface ChecklistFacts {
  rest: Rest;
  tripEnd: DateKey;
  documents: CrewDocument[];
  ownItems: OwnItem[];
  ticks: Tick[];
}

export function checklistOf(period: DutyPeriod, facts: ChecklistFacts): Checklist {
  const { rest, tripEnd, documents, ownItems } = facts;
  const ticks = facts.ticks.filter(({ dutyId }) => period.duties.some(({ id }) => id === dutyId));
  const unticked: Unticked[] = [
    ...Object.entries(STANDARD_ITEMS).map(([id, label]) => ({ id, label, required: true })),
    restItem(rest, period),
    ...documents.filter(({ expiresOn }) => expiresOn < tripEnd).map((document) => expiryItem(document, tripEnd)),
    ...ownItems,
  ];
  const items = unticked.map((item) => {
    // A sector added since has no say. Sectors that disagree, as after an undo, leave the item to be checked again.
    const own = ticks.filter(({ itemId }) => itemId === item.id);
    const ticked = own.length > 0 && own.every(({ done, basis }) => done && basis === (item.basis ?? ''));
    return { ...item, done: item.automatic ?? ticked };
  });
  return { period, items, left: items.filter(({ required, done }) => required && !done).length };
}
