import type { GroundType } from '../duty';
import { fold } from '../text';
import { DEADHEAD_CODES, DEADHEAD_WORDS, DUTY_CODES, DUTY_WORDS, lookUp } from './vocabulary';

/** What the user said that their airline's codes mean. */
export type TaughtCodes = Record<string, GroundType>;

interface Explanation {
  type?: GroundType;
  /** The legend's words. */
  description?: string;
  deadhead: boolean;
  /** It is a duty code, even if nothing tells its type. */
  known: boolean;
}

export type CodeBook = (code: string) => Explanation;

const UNEXPLAINED: Explanation = { type: undefined, description: undefined, deadhead: false, known: false };
const NINE = '9'.charCodeAt(0);

/** The user's answers come first, then the roster's legend, then what is usual. */
export function createCodeBook(legend: Map<string, string>, taught: TaughtCodes): CodeBook {
  const explained = new Map<string, Explanation>();
  const hasAnswers = Object.keys(taught).length > 0;
  return (code) => {
    // Most of what is asked about is times and numbers.
    if (code.charCodeAt(0) <= NINE && code.charCodeAt(1) <= NINE && !hasAnswers) return UNEXPLAINED;
    let explanation = explained.get(code);
    if (explanation) return explanation;
    const description = legend.get(code);
    const words = description && fold(description);
    const deadhead = words ? DEADHEAD_WORDS.test(words) : DEADHEAD_CODES.test(code);
    const type =
      taught[code] ??
      (words ? lookUp(DUTY_WORDS, words) : undefined) ??
      lookUp(DUTY_CODES, code) ??
      (/[- ]/.test(code) ? undefined : lookUp(DUTY_WORDS, code));
    explanation = { type, description, deadhead, known: type !== undefined || (words !== undefined && !deadhead) };
    explained.set(code, explanation);
    return explanation;
  };
}
