import { isThreeLetters } from '../tokens';
import { DUTY_EDGES, DUTY_SPAN, FLIGHT_WORDS } from '../vocabulary';
import type { Habits, Reading } from './habits';
import type { Parts } from './parts';
import { groundTimes, isEnding, isRemark, pairTwins } from './rowTimes';

/** Reports and releases on a row of their own. A range runs from the report, or to the release. */
export function readMarkers(
  { row: { tokens }, times, places, number }: Parts,
  { codes, stations }: Habits,
): Reading[] | undefined {
  const [first] = times;
  if (
    !first ||
    (places.length > 1 && times.some(({ role }) => role !== 'report' && role !== 'release') && !first.labelled)
  )
    return undefined;
  if (
    tokens.some(
      (token) =>
        codes(token.text).type &&
        !token.names &&
        !isRemark(token) &&
        tokens.indexOf(token) < tokens.indexOf(first.token),
    )
  )
    return undefined;
  const words = tokens.filter((token) => token.kind === 'word' && !isRemark(token) && !stations.has(token.text));
  const from = tokens.find((token) => isThreeLetters(token) && stations.has(token.text))?.text;
  if (
    words.length > 0 &&
    words.every(({ text }) => DUTY_SPAN.test(text)) &&
    words.some(({ text }) => !FLIGHT_WORDS.test(text)) &&
    !first.labelled
  )
    return [{ type: 'marker', from, ...groundTimes(times) }];

  // "Start" and "End" with nothing else that could start or end are a flying duty's.
  const isBare =
    number.length === 0 &&
    tokens.find(({ kind }) => kind !== 'mark')?.kind === 'label' &&
    !words.some(({ text }) => codes(text).known);
  const edges = times
    .map((time) => (isBare && time.labelled ? { ...time, role: DUTY_EDGES[time.role ?? 'words'] ?? time.role } : time))
    .filter(({ role }) => role === 'report' || role === 'release');
  const labelled = edges.filter((time) => time.labelled);
  if (
    edges.length === 0 ||
    (labelled.length === 0 &&
      (words.length > 0 || edges.length < times.length || (number.length > 0 && times.length > 1)))
  )
    return undefined;
  const own = pairTwins(labelled.length > 0 ? labelled : edges);
  const [report, release] = (['report', 'release'] as const).map((role) => own.find((time) => time.role === role));
  const rangeEnd = release && times[times.findIndex(({ token }) => token === release.token) + 1];
  const isRange =
    rangeEnd &&
    rangeEnd.basis === release.basis &&
    (rangeEnd.labelled
      ? rangeEnd.role === 'release' && isEnding(rangeEnd.token.role)
      : rangeEnd.token.before.includes('-'));
  const end = isRange ? rangeEnd : release;
  // A release before a report ends one duty and opens the next.
  return report && release && labelled.length > 0 && own.indexOf(release) < own.indexOf(report)
    ? [
        { type: 'marker', release: end },
        { type: 'marker', from, report },
      ]
    : [{ type: 'marker', from, report, release: end }];
}
