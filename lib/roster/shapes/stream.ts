import type { CodeBook } from '../codes';
import { isThreeLetters } from '../tokens';
import { TIME_LABELS } from '../vocabulary';
import type { DayToken, Row } from './shape';

interface Run {
  kind: 'sector' | 'ground' | 'labelled' | 'time';
  tokens: DayToken[];
}

const isTime = (token: DayToken | undefined) => token?.kind === 'time' || token?.kind === 'badTime';

const LABELS = TIME_LABELS.map(([role, words]) => ({ role, pattern: new RegExp(`^(?:${words})$`) }));

/** In a narrow column, a label stands on the line above its time. */
function asLabel(token: DayToken, index: number, tokens: DayToken[]): DayToken {
  const label =
    token.kind === 'word' && isTime(tokens[index + 1]) && LABELS.find(({ pattern }) => pattern.test(token.text));
  return label ? { ...token, kind: 'label', role: label.role } : token;
}

function accepts({ kind, tokens }: Run, token: DayToken, next: DayToken | undefined): boolean {
  const times = tokens.filter(isTime).length;
  switch (kind) {
    case 'sector':
      if (isTime(token)) return times < 2;
      return token.kind === 'deadhead'
        ? token.text !== '*' || times < 2
        : token.kind === 'word' &&
            tokens.filter(({ kind }) => kind === 'word').length < 2 &&
            (times < 2 || isThreeLetters(token));
    case 'ground':
      // A single time before a flight is that flight's report.
      return isTime(token) && (times === 1 || (times === 0 && next?.kind !== 'number' && next?.kind !== 'flight'));
    case 'labelled':
      return isTime(token) && times === 0;
    case 'time':
      return false;
  }
}

function kindStartedBy(token: DayToken, codes: CodeBook): Run['kind'] {
  if (token.kind === 'label') return 'labelled';
  if (isTime(token)) return 'time';
  return token.kind === 'word' || codes.knows(token.text) ? 'ground' : 'sector';
}

/** Cuts tokens that have no rows of their own into rows. Arrows let one run on into the next day. */
export function splitStream(stream: DayToken[], codes: CodeBook): Row[] {
  const joinedDays = new Set(
    stream.flatMap(({ kind, day }) => (kind === 'continued' ? day : kind === 'runsOn' ? day + 1 : [])),
  );
  const isIndicator = (token: DayToken, index: number) =>
    token.kind === 'word' &&
    token.text.length === 1 &&
    (stream[index - 1]?.day === token.day || !codes.explain(token.text, '').type) &&
    codes.knows(token.text);
  const tokens = stream
    .filter((token, index) => token.kind !== 'runsOn' && token.kind !== 'continued' && !isIndicator(token, index))
    .map(asLabel);

  const runs: Run[] = [];
  tokens.forEach((token, index) => {
    const run = runs.at(-1);
    const sameDay = tokens[index - 1]?.day === token.day || joinedDays.has(token.day);
    if (run && sameDay && accepts(run, token, tokens[index + 1])) run.tokens.push(token);
    else runs.push({ kind: kindStartedBy(token, codes), tokens: [token] });
  });

  return runs.map(({ kind, tokens }, index) => {
    if (kind !== 'time') return { tokens };
    const closesDuty =
      runs[index + 1]?.kind !== 'sector' && (index === 0 || /sector|labelled/.test(runs[index - 1]?.kind ?? ''));
    return { tokens: tokens.map((token) => ({ ...token, role: closesDuty ? 'release' : 'report' })) };
  });
}
