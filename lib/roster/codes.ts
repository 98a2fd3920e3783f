import type { GroundType } from '../duty';
import { fold } from '../text';
import { DUTY_CODES, DUTY_WORDS, lookUp } from './vocabulary';

/** What the user said that their airline's codes mean. */
export type TaughtCodes = Record<string, GroundType>;

export interface CodeBook {
  knows(code: string): boolean;
  /** `rowWords` is whatever else the row says. It counts last, since remarks can mislead. */
  explain(code: string, rowWords: string): { type?: GroundType; description?: string };
}

export function createCodeBook(legend: Map<string, string>, taught: TaughtCodes): CodeBook {
  const typeOf = (code: string) =>
    taught[code] ??
    lookUp(DUTY_WORDS, fold(legend.get(code) ?? '')) ??
    lookUp(DUTY_CODES, code) ??
    lookUp(DUTY_WORDS, code);
  return {
    knows: (code) => legend.has(code) || typeOf(code) !== undefined,
    explain: (code, rowWords) => ({
      type: typeOf(code) ?? lookUp(DUTY_WORDS, fold(rowWords)),
      description: legend.get(code),
    }),
  };
}
