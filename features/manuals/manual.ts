import { z } from 'zod';
import { groupBy } from '@/lib/lists';
import { fold } from '@/lib/text';
import type { Instant } from '@/lib/time';

export const LIBRARY_CATEGORIES = [
  { name: 'Emergency', icon: 'exclamation-triangle', free: true },
  { name: 'First aid', icon: 'medkit', free: true },
  { name: 'Normal operations', icon: 'plane', free: false },
  { name: 'Security and dangerous goods', icon: 'shield-check', free: false },
  { name: 'Passengers and crew', icon: 'user', free: false },
] as const;

export const MEGABYTE = 2 ** 20;
export const MANUAL_LIMITS = { fileMegabytes: 50, libraryMegabytes: 60, pages: 3000, passages: 200_000, files: 50 };

const upTo = (length: number) => z.string().trim().max(length, `Use at most ${length} characters.`);

export const labelSchema = z.object({
  title: upTo(120).min(1, 'Enter a title.'),
  category: upTo(40).min(1, 'Choose or enter a category.'),
  version: upTo(30),
});

/** What the user says about a manual. */
export type ManualLabel = z.infer<typeof labelSchema>;

export type ManualFormat = 'markdown' | 'text' | 'pdf';

export interface ManualDoc extends ManualLabel {
  docNo: number;
  id: string;
  format: ManualFormat;
  source: 'library' | 'import';
  /** The size of its stored text. */
  bytes: number;
  updatedAt: Instant;
}

/** A piece of a manual's body. */
export interface Passage {
  heading: string;
  /** The heading's depth, or 0 if there is none. */
  level: number;
  /** In a PDF. */
  page: number | null;
  body: string;
}

export interface StoredPassage extends Passage {
  id: number;
}

export interface LibraryText extends ManualLabel {
  id: string;
  body: string;
}

/** A passage's id is its manual's number times this, plus its place in the manual. */
const IDS_PER_MANUAL = 1_000_000;

export const docNoOf = (passageId: number): number => Math.floor(passageId / IDS_PER_MANUAL);

export const passageIdsOf = (docNo: number): [first: number, last: number] => [
  docNo * IDS_PER_MANUAL,
  (docNo + 1) * IDS_PER_MANUAL - 1,
];

export const libraryCategory = (category: string) => LIBRARY_CATEGORIES.find(({ name }) => name === category);

/** The user's own manuals are free, whichever category they stand in. */
export const isProManual = ({ source, category }: Pick<ManualDoc, 'source' | 'category'>): boolean =>
  source === 'library' && !libraryCategory(category)?.free;

const comparable = (name: string) => fold(name).trim().replace(/\s+/g, ' ');

export const sameName = (a: string, b: string): boolean => comparable(a) === comparable(b);

/** A title names one imported manual, so importing under it again is a new version. */
export const importedAs = (manuals: readonly ManualDoc[], title: string): ManualDoc | undefined =>
  manuals.find((manual) => manual.source === 'import' && sameName(manual.title, title));

/** The user's own categories by name, then the library's in their order of urgency. */
export function byCategory(manuals: readonly ManualDoc[]): [string, ManualDoc[]][] {
  const place = (category: string) => LIBRARY_CATEGORIES.findIndex(({ name }) => name === category);
  return [...groupBy(manuals, ({ category }) => category)].sort(
    ([a], [b]) => place(a) - place(b) || a.localeCompare(b),
  );
}
