// The other libraries that the app leans on, each through the app's own code.
import { sampleDuties } from '@/dev/sampleDuties';
import { BACKUP_FORMAT, checkBackup } from '@/features/backup/format';
import { expensesCsv } from '@/features/budget/csvFile';
import { readCards } from '@/features/flashcards/cardImport/cards';
import { readTable } from '@/features/flashcards/cardImport/table';
import { markdownPassages } from '@/features/manuals/passages';
import { toBlocks } from '@/features/manuals/reading/blocks';
import { calendarText } from '@/features/schedule/calendarFile';
import { BID_LIMITS, readBids } from '@/lib/bids';
import { toPeriods, type Duty } from '@/lib/duty';
import { addUp, exchange, readAmount, subtract } from '@/lib/money';
import { extractPages } from '@/lib/pdf';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settings';
import type { Check } from './checks';

const NOON = Date.UTC(2027, 5, 1, 12);

export const LIBRARY_CHECKS: Check[] = [
  {
    name: 'a bid package',
    file: 'test/fixtures/bids/lines-of-time-1.pdf',
    async run(bytes) {
      const read = await readBids(await extractPages(bytes, { limits: BID_LIMITS }), {
        baseIata: 'CLT',
        today: '2027-02-01',
      });
      if (!read) throw new Error('No lines were read.');
      return read;
    },
  },
  {
    name: 'Markdown',
    file: 'docs/server.md',
    run: (bytes) =>
      [...markdownPassages(new TextDecoder().decode(bytes))].map((passage) => toBlocks(passage, 'markdown')),
  },
  { name: 'reading CSV', run: () => readCards(readTable('\ufeffFront;Back\r\nZRH;"Zürich; 瑞士"\r\nGRU;São Paulo')) },
  {
    name: 'writing CSV',
    run() {
      const expense = {
        id: 'e',
        budgetId: 'b',
        amount: '3000',
        currency: 'JPY',
        rateToBudget: '0.0067',
        category: 'food',
        note: '=寿司',
        at: NOON,
      } as const;
      const budget = {
        id: 'b',
        iata: 'HND',
        dutyId: null,
        currency: 'USD',
        allowance: '100',
        startAt: NOON,
        endAt: null,
        expenses: [expense],
      };
      return expensesCsv([budget], { airportZones: {}, decimalComma: true });
    },
  },
  {
    name: 'a calendar file',
    run() {
      // On a phone, services/device provides this from a native module.
      globalThis.crypto ??= { randomUUID: () => '0-0-0-0-0' } as unknown as Crypto;
      const duties = sampleDuties('2027-06-01', 4).map((facts, index): Duty => ({
        ...facts,
        id: `${index}`,
        source: 'pdf',
        importBatchId: null,
        edited: false,
        notes: '',
      }));
      return calendarText(toPeriods(duties), DEFAULT_SETTINGS, NOON);
    },
  },
  {
    name: 'decimals',
    run: () => [
      subtract('100', addUp(['20.10', '47.20', '32.70'])),
      exchange('3000', '0.00205', 'KWD'),
      readAmount('1.234,56', 2),
    ],
  },
  {
    name: 'zod',
    run: () => [
      checkBackup(
        {
          format: BACKUP_FORMAT,
          schemaVersion: 1,
          appVersion: '1',
          exportedAt: '2027-06-01T12:00:00Z',
          settings: { tz: 'utc' },
          tables: {},
        },
        1,
      ),
      settingsSchema.safeParse({ reportOffsetMin: -1 }).error?.issues,
    ],
  },
];
