import type { CodeBook } from '../codes';
import { airportZone } from '../flightTime';
import { opensCell, type Token } from '../tokens';
import { AIRCRAFT_TYPE, CANCELLED, FLIGHT_WORDS, GROUND_TRANSFER, NO_TICK, TICK } from '../vocabulary';
import { carrierOf, type Habits, type Reading } from './habits';
import type { Parts } from './parts';
import { isRemark, sectorTimes } from './rowTimes';

export function isDeadhead({ row: { tokens }, places, number }: Parts, codes: CodeBook): boolean {
  return tokens.some((token, index) => {
    const { kind, role, text } = token;
    const next = tokens[index + 1];
    if (
      token.time ||
      token === places[0] ||
      token === places[1] ||
      number.includes(token) ||
      (role === 'ignored' && next !== number[0])
    )
      return false;
    if (kind === 'deadhead' || (role === 'deadhead' && TICK.test(text))) return true;
    if (text === '*' && next && !opensCell(next) && (next === places[0] || next === places[1])) return true;
    return (
      codes(text).deadhead &&
      (token.text === token.printed || opensCell(token)) &&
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

/** A mark that nothing explains, standing where a deadhead's would. */
function findTick({ row: { tokens }, number, places }: Parts): Token | undefined {
  return tokens.find((token, index) => {
    const { role, kind, text } = token;
    if (text.length > 3 || !opensCell(token) || token === places[0] || token === places[1] || number.includes(token))
      return false;
    if (role === 'deadhead') return kind === 'word' && !NO_TICK.test(text);
    return TICK.test(text) && (!role || (role !== 'ignored' && tokens[index + 1] === number[0]));
  });
}

export function readSector(parts: Parts, deadhead: boolean, { carriers }: Habits): Reading | undefined {
  const { row, flightNo, places, times } = parts;
  const [from, to] = places.map(({ text }) => text);
  if (row.loose && Number(flightNo !== undefined) + Math.min(places.length, 2) + Math.min(times.length, 2) < 3)
    return undefined;
  if (row.loose && times.length === 0 && row.tokens.every(isRemark)) return undefined;
  const byRoad = !flightNo && row.tokens.some(({ text }) => GROUND_TRANSFER.test(text));
  const tick = findTick(parts);
  const type: Reading['type'] = deadhead || byRoad ? 'deadhead' : 'flight';
  const sector: Reading = Object.assign({ type, flightNo, from, to }, sectorTimes(times, from, to));

  if (byRoad) sector.warning = 'This is a ground transfer. It is kept as a deadhead.';
  else if (row.tokens.some(({ text }) => text !== from && text !== to && CANCELLED.test(text)))
    sector.warning = 'The roster marks it as cancelled.';
  else if (tick && !deadhead) sector.warning = `The mark ${tick.printed} may mean a deadhead.`;
  else if (!flightNo && !deadhead && carriers.size > 0) sector.warning ??= 'No flight number is given.';
  if (!from || !to) sector.error = 'A flight needs two 3-letter airport codes.';
  else if (places.length > 2 && places.slice(1, 3).every(({ before }) => /[-/]/.test(before)))
    sector.error = 'The row holds several flights without the times of each.';
  else if (!sector.dep) sector.error = 'The flight has no departure time.';
  return sector;
}
