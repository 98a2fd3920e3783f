import type { CodeBook } from '../codes';
import { airportZone } from '../flightTime';
import { isThreeLetters, opensCell } from '../tokens';
import { AIRCRAFT_TYPE, CANCELLED, FLIGHT_WORDS, GROUND_TRANSFER, TICK } from '../vocabulary';
import { carrierOf, endsInLoneLetter, findTick, type Habits, type Reading } from './habits';
import type { Parts } from './parts';
import { isRemark, sectorTimes } from './rowTimes';

export function isDeadhead({ row: { tokens }, places, number, flightNo = '' }: Parts, codes: CodeBook): boolean {
  if (flightNo.slice(-1) >= 'A' && codes(flightNo.slice(-1)).deadhead) return true;
  return tokens.some((token, index) => {
    const { kind, role, text } = token;
    const next = tokens[index + 1];
    if (
      token.time ||
      token === places[0] ||
      token === places[1] ||
      number.includes(token) ||
      // Among colleagues' names it is about one of them.
      (role === 'ignored' && next !== number[0] && !(opensCell(token) && (!next || opensCell(next))))
    )
      return false;
    if (kind === 'deadhead' || (role === 'deadhead' && (TICK.test(text) || text === '1'))) return true;
    if (text === '*' && next && !opensCell(next) && (next === places[0] || next === places[1])) return true;
    return (
      codes(text).deadhead &&
      (token.text === token.printed || opensCell(token) || token.before.endsWith('(')) &&
      (opensCell(token) || !isRemark(token))
    );
  });
}

/** Whether a row is meant as a sector, even a broken one. */
export function flies(
  { row: { tokens }, flightNo, number, places, times }: Parts,
  deadhead: boolean,
  { codes, stations, carriers }: Habits,
): boolean {
  const [from, to] = places.map(({ text }) => text);
  const usualCarrier = flightNo !== undefined && carriers.has(carrierOf(flightNo));
  if (usualCarrier && from && to && from !== to && stations.has(from) && stations.has(to)) return true;
  const hasCode = tokens.some(
    (token) =>
      codes(token.text).known && !isRemark(token) && token.text.length > 1 && !(stations.has(token.text) && flightNo),
  );
  if (from && to) {
    if (flightNo && from !== to && (number.length > 1 || number[0]?.kind === 'flight')) return usualCarrier || !hasCode;
    // A return to the stand may carry the legend's code for flying, which names no ground duty.
    if (from === to && usualCarrier && carrierOf(flightNo) && !tokens.some(({ text }) => codes(text).type)) return true;
    if (hasCode) return deadhead && from !== to && !codes(from).known;
    if (from === to) return usualCarrier || (flightNo !== undefined && carriers.size === 0);
    if (flightNo || deadhead) return true;
    // A code can look like an airport, and is then followed by its place.
    const isRoute =
      airportZone(from) && airportZone(to) && (carriers.size === 0 || stations.has(from)) && places[2]?.text !== to;
    return Boolean(isRoute) && (times.length >= 2 || /[-/]/.test(places[1]?.before ?? ''));
  }
  if (hasCode)
    return (
      flightNo !== undefined &&
      from !== undefined &&
      times.length >= 2 &&
      (usualCarrier || times.length > 2) &&
      !number.some(isRemark) &&
      !AIRCRAFT_TYPE.test(flightNo)
    );
  const looksLikeFlight =
    flightNo !== undefined && !number.some(isRemark) && (usualCarrier || /^(?!\d\d).{2,3}\d{3}/.test(flightNo));
  return looksLikeFlight || deadhead || tokens.some((token) => FLIGHT_WORDS.test(token.text) && !isRemark(token));
}

/** "LHR-MAN-LHR". */
function goesOn({ row: { tokens }, places: [, to] }: Parts): boolean {
  const next = to && tokens[tokens.indexOf(to) + 1];
  return Boolean(
    next && next.before === to.before && /[-/]/.test(next.before) && isThreeLetters(next) && airportZone(next.text),
  );
}

export function readSector(
  parts: Parts,
  deadhead: boolean,
  { carriers, bullet, hasLetterColumn }: Habits,
): Reading | undefined {
  const { row, places, times } = parts;
  const flightNo = hasLetterColumn && endsInLoneLetter(parts) ? parts.flightNo?.slice(0, -1) : parts.flightNo;
  const [from, to] = places.map(({ text }) => text);
  if (row.loose && Number(flightNo !== undefined) + Math.min(places.length, 2) + Math.min(times.length, 2) < 3)
    return undefined;
  if (
    row.loose &&
    times.length === 0 &&
    (row.tokens.every(isRemark) || places.every(({ printed }) => /^[A-Z][^A-Z]/.test(printed)))
  )
    return undefined;
  const byRoad = !flightNo && row.tokens.some(({ text }) => GROUND_TRANSFER.test(text));
  const tick = findTick(parts, bullet);
  const type: Reading['type'] = deadhead || byRoad ? 'deadhead' : 'flight';
  const sector: Reading = Object.assign({ type, flightNo, from, to }, sectorTimes(times, from, to));

  if (byRoad) sector.warning = 'This is a ground transfer. It is kept as a deadhead.';
  else if (row.tokens.some(({ text }) => text !== from && text !== to && CANCELLED.test(text)))
    sector.warning = 'The roster marks it as cancelled.';
  else if (tick?.text === '?') sector.warning = `It is unclear which flight “${tick.printed}” belongs to.`;
  else if (tick && !deadhead) sector.warning = `The mark ${tick.printed} may mean a deadhead.`;
  else if (!flightNo && !deadhead && carriers.size > 0) sector.warning ??= 'No flight number is given.';
  if (!from || !to) sector.error = 'A flight needs two 3-letter airport codes.';
  else if (goesOn(parts)) sector.error = 'The row holds several flights without the times of each.';
  else if (!sector.dep) sector.error = 'The flight has no departure time.';
  return sector;
}
