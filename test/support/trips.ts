import { importRoster } from '@/features/rosterImport/store';
import { readRows } from './rosters';

export const TO_NEW_YORK = '3 Mar|ZQ114|LHR-JFK|12:00|13:00|16:00|16:30';
export const FROM_NEW_YORK = '4 Mar|ZQ115|JFK-LHR|19:00|20:00|08:00|08:30';
export const FROM_NEW_YORK_EARLIER = '4 Mar|ZQ115|JFK-LHR|16:00|17:00|05:00|05:30';
/** Its return is in the next month's roster. */
export const TO_TOKYO = '31 Mar|ZQ7|LHR-HND|08:00|09:00|07:00|07:30';
export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Replaces March with a PDF of these rows. */
export const importRows = async (database, ...rows) =>
  importRoster(database, await readRows(rows), 'replace', 'roster.pdf', 0);
