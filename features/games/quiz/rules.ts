import { z } from 'zod';
import type { Game } from '../game';
import { shuffled, type Random } from '../random';

export const LIVES = 3;
const WRONG_OPTIONS = 3;

interface Airliner {
  name: string;
  maker: string;
  family: string;
  iata: string;
  icao: string;
  /** A relative's codes that timetables also print for this type. The two never meet in a question. */
  alsoListedAs?: string[];
}

export const airliners = (): Airliner[] => require('../../../assets/aircraft.json');

const questionSchema = z.object({
  name: z.string(),
  code: z.string(),
  system: z.enum(['iata', 'icao']),
  asksFor: z.enum(['name', 'code']),
  options: z.array(z.object({ name: z.string(), code: z.string() })).length(WRONG_OPTIONS + 1),
  /** The name of the option that the player chose. */
  picked: z.string().nullable(),
});
export type QuizQuestion = z.infer<typeof questionSchema>;

const quizSchema = z.object({
  /** Null once the game is over. */
  question: questionSchema.nullable(),
  /** Names of the types answered rightly. */
  known: z.array(z.string()),
  mistakes: z.array(questionSchema).max(LIVES),
});
export type Quiz = z.infer<typeof quizSchema>;

const codesOf = ({ iata, icao, alsoListedAs = [] }: Airliner) => [iata, icao, ...alsoListedAs];

/** Relatives are the easiest to mix up, and after them codes that start alike. */
function likeness(type: Airliner, other: Airliner, system: QuizQuestion['system']): number {
  return (
    Number(type.family === other.family) +
    2 * Number(type.maker === other.maker) +
    Number(type[system][0] === other[system][0])
  );
}

export function questionAbout(type: Airliner, random: Random): QuizQuestion {
  // "Airbus A320" would give its ICAO code away.
  const system = random() < 0.5 || type.name.includes(type.icao) ? 'iata' : 'icao';
  const rivals = airliners().filter((other) => !codesOf(other).some((code) => codesOf(type).includes(code)));
  const wrong = rivals
    .map((other) => ({ other, appeal: likeness(type, other, system) + random() }))
    .sort((a, b) => b.appeal - a.appeal)
    .slice(0, WRONG_OPTIONS)
    .map(({ other }) => other);
  return {
    name: type.name,
    code: type[system],
    system,
    asksFor: random() < 0.5 ? 'name' : 'code',
    options: shuffled([type, ...wrong], random).map((option) => ({ name: option.name, code: option[system] })),
    picked: null,
  };
}

/** The types that can still come up: none once the lives are spent. */
export function stillToAsk({ known, mistakes }: Quiz): Airliner[] {
  const asked = [...known, ...mistakes.map(({ name }) => name)];
  return mistakes.length < LIVES ? airliners().filter(({ name }) => !asked.includes(name)) : [];
}

export function nextQuestion(quiz: Quiz, random: Random): Quiz {
  if (quiz.question?.picked === null) return quiz;
  const [type] = shuffled(stillToAsk(quiz), random);
  return { ...quiz, question: type ? questionAbout(type, random) : null };
}

export function pickOption(quiz: Quiz, picked: string): Quiz {
  if (quiz.question?.picked !== null) return quiz;
  const question = { ...quiz.question, picked };
  return picked === question.name
    ? { ...quiz, question, known: [...quiz.known, picked] }
    : { ...quiz, question, mistakes: [...quiz.mistakes, question] };
}

export const QUIZ_GAME: Game<Quiz> = {
  id: 'quiz',
  schema: quizSchema,
  start: (random) => nextQuestion({ question: null, known: [], mistakes: [] }, random),
  score: ({ known }) => known.length,
  isUnderWay: ({ question, known, mistakes }) => question !== null && known.length + mistakes.length > 0,
};
