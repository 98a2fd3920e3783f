import { z } from 'zod';
import { counted } from '@/lib/text';
import { daysBetween, dayText, type DateKey } from '@/lib/time';

export const documentSchema = z.object({
  /** Empty until it is stored. */
  id: z.string(),
  kind: z.enum(['passport', 'licence', 'medical', 'visa', 'training']),
  /** Tells two of a kind apart. */
  name: z.string().trim().max(40, 'Use at most 40 characters.'),
  /** The last day on which it is valid. */
  expiresOn: z.iso.date('Choose the expiry date.'),
});

export type CrewDocument = z.infer<typeof documentSchema>;

export const DOCUMENT_KINDS: Record<CrewDocument['kind'], { label: string; example: string; warnDays: number }> = {
  // Many countries ask for six months left on a passport.
  passport: { label: 'Passport', example: 'Irish', warnDays: 190 },
  licence: { label: 'Licence', example: 'Attestation', warnDays: 60 },
  medical: { label: 'Medical', example: 'Yellow fever', warnDays: 60 },
  visa: { label: 'Visa', example: 'US C-1/D', warnDays: 90 },
  training: { label: 'Recurrent training', example: 'SEP', warnDays: 60 },
};

/** "Visa (US C-1/D)". */
export const documentName = ({ kind, name }: CrewDocument): string =>
  `${DOCUMENT_KINDS[kind].label}${name && ` (${name})`}`;

export const isDue = ({ kind, expiresOn }: CrewDocument, today: DateKey): boolean =>
  daysBetween(today, expiresOn) <= DOCUMENT_KINDS[kind].warnDays;

/** "expires in 12 days". */
export function expiryText({ expiresOn }: CrewDocument, today: DateKey): string {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return `expired on ${dayText(expiresOn, 'dated')}`;
  return daysLeft === 0 ? 'expires today' : `expires in ${counted(daysLeft, 'day')}`;
}
