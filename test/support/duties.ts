import { periodsAround, writeDuties } from '@/services/duties';

export const allPeriods = (database) => periodsAround(database, { from: '2000-01-01', to: '2099-12-31' });

export const allDuties = async (database) => (await allPeriods(database)).flatMap(({ duties }) => duties);

/** Stores duty facts as if the user had typed them. */
export function storeDuties(database, duties) {
  return database.transaction((tx) =>
    writeDuties(
      tx,
      duties.map((duty) => ({
        id: tx.newId(),
        source: 'manual',
        importBatchId: null,
        edited: false,
        notes: '',
        ...duty,
      })),
    ),
  );
}
