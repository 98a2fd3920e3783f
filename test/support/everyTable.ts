import { sampleDuties } from '@/dev/sampleDuties';
import { upsertRows } from '@/services/db';

const AT = Date.parse('2027-03-01T08:00Z');
const dutyId = 'duty-0';

/**
 * At least one row for each table, parents first. The round-trip test fails for any table that is not here.
 * Each column with a search index holds the word "halon".
 */
export const EVERY_TABLE = {
  importBatches: [{ id: 'batch', month: '2027-03', fileName: 'March.pdf', importedAt: AT, rowCount: 9, errorCount: 0 }],
  duties: sampleDuties('2027-03-01', 7).map((duty, index) => ({
    ...duty,
    id: `duty-${index}`,
    source: 'pdf',
    importBatchId: 'batch',
    edited: false,
    notes: 'Zürich "crew" café ✈️\n東京',
  })),
  manualDocs: [
    {
      docNo: 1,
      id: 'manual',
      title: 'Using halon',
      category: 'Fire',
      version: '3',
      format: 'markdown',
      source: 'import',
      bytes: 28,
      updatedAt: AT,
    },
  ],
  manualPassages: [
    { id: 1_000_000, docNo: 1, heading: 'Ovens and halon', level: 1, body: 'Fetch the halon extinguisher' },
  ],
  recentLanguages: [{ tag: 'pt-BR', openedAt: AT }],
  destinations: [{ id: 'tokyo', iata: 'HND', city: 'Tokyo', notes: 'Ramen by the hotel', added: true }],
  guides: [
    {
      iata: 'HND',
      city: 'Tokyo',
      guideSections: '[{"heading":"See","text":"Asakusa"}]',
      guideFetchedAt: AT,
      version: 1,
    },
  ],
  layoverPlans: [{ dutyId, hotel: 'Airport hotel' }],
  layoverBudgets: [{ id: 'budget', destinationId: 'tokyo', dutyId, currency: 'USD', allowance: '100.10', startAt: AT }],
  expenses: [
    {
      id: 'expense',
      budgetId: 'budget',
      amount: '1200',
      currency: 'JPY',
      rateToBudget: '0.0067',
      category: 'food',
      note: '',
      at: AT,
    },
  ],
  checklistItems: [{ id: 'item', label: 'Spare glasses', required: true }],
  checklistTicks: [{ dutyId, itemId: 'item', done: true, basis: '' }],
  briefings: [{ dutyId, position: 'L2', paxLoad: 180 }],
  crewDocuments: [{ id: 'passport', kind: 'passport', name: '', expiresOn: '2031-05-01' }],
  wellnessEntries: [
    {
      date: '2027-03-01',
      sleepHours: 6.5,
      sleepQuality: 4,
      mood: 4,
      stress: 2,
      hoursAwake: 3,
      fatigueScore: 35,
      level: 'moderate',
    },
  ],
  bidPackages: [
    {
      id: 'package',
      month: '2027-03',
      periodStart: '2027-03-01',
      periodEnd: '2027-03-03',
      fileName: 'Lines.pdf',
      importedAt: AT,
      openOrder: 1,
      view: '{}',
    },
  ],
  bidLines: [
    {
      id: 'line',
      packageId: 'package',
      month: '2027-03',
      position: 1,
      page: 1,
      lineNo: '101',
      kind: 'flying',
      creditMinutes: 4800,
      layovers: '["HND"]',
      days: 'WWO',
      warnings: '[]',
      changes: '',
      pattern: '[]',
    },
  ],
  bidPlanEntries: [{ bidLineId: 'line', rank: 1, starred: true, note: 'First choice', ticked: false }],
  decks: [{ id: 'deck', name: 'Airports', position: 1 }],
  cards: [
    {
      id: 'card',
      deckId: 'deck',
      front: 'HND',
      back: 'Haneda',
      intervalDays: 3,
      dueOn: '2027-03-04',
      ease: 2.5,
      position: 1,
    },
  ],
  gameScores: [{ game: 'quiz', best: 9, playedAt: AT }],
  gameSaves: [{ game: 'quiz', state: '{}', isRecord: false, savedAt: AT }],
};

export function fillEveryTable(database) {
  return database.transaction(async (tx) => {
    for (const [table, rows] of Object.entries(EVERY_TABLE)) await upsertRows(tx, table, rows);
  });
}
