// What `npm run check:hermes` runs on both Node and Hermes. To check another library, add a row to CHECKS.
import { extractPages, PdfRefusal, textOf } from '@/lib/pdf';
import { readRoster, ROSTER_LIMITS } from '@/lib/roster';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { placeTime } from '@/lib/time';
import { LIBRARY_CHECKS } from './libraries';

export interface Check {
  name: string;
  /** A file whose bytes are handed to `run`. */
  file?: string;
  /** Its result is compared as JSON. It should throw rather than give an empty result, which would agree trivially. */
  run(bytes: Uint8Array): unknown;
}

const fixture = (name: string) => ({ name, file: `test/fixtures/rosters/${name}.pdf` });
const pagesOf = (bytes: Uint8Array, password?: string) => extractPages(bytes, { limits: ROSTER_LIMITS, password });

const roster = (name: string, baseIata: string, password?: string): Check => ({
  ...fixture(name),
  async run(bytes) {
    const pages = await pagesOf(bytes, password);
    const read = readRoster(pages, { ...DEFAULT_SETTINGS, baseIata, today: '2027-06-01' });
    if (!read) throw new Error('No duties were read.');
    return { ...read, title: textOf(pages[0]?.words.slice(0, 9) ?? []) };
  },
});

const refusal = (name: string): Check => ({
  ...fixture(name),
  run: (bytes) => pagesOf(bytes).catch((error) => (error instanceof PdfRefusal ? error.reason : Promise.reject(error))),
});

export const CHECKS: Check[] = [
  roster('day-columns-encrypted', 'LGW'),
  roster('day-rows-1', 'SIN'),
  roster('day-headings-2', 'VCP'),
  roster('duty-plan-4', 'FRA'),
  roster('month-calendar-1', 'VCP'),
  roster('pairing-table-2', 'GRU'),
  roster('plain-3', 'BNA'),
  roster('accept-20-rows', 'LHR'),
  roster('japanese-font', 'HND'),
  { ...roster('refuse-password', 'LHR', 'crew'), name: 'a roster with its password' },
  refusal('refuse-password'),
  refusal('refuse-truncated'),
  {
    name: 'clock changes',
    run: () => [placeTime('2027-03-28', 90, 'Europe/London'), placeTime('2027-04-04', 105, 'Australia/Lord_Howe')],
  },
  ...LIBRARY_CHECKS,
];

export const RESULT_MARK = 'RESULT ';
