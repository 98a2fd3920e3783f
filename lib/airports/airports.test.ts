import { expect, test } from 'vitest';
import { airportCodes, findAirport, serveOneCity, suggestAirports, zoneOf } from '.';
import { isZone } from '../time';

test('every airport has a zone that the zone table knows', () => {
  expect(airportCodes().length).toBeGreaterThan(8400);
  expect(airportCodes().filter((iata) => !isZone(findAirport(iata).zone))).toEqual([]);
});

test('an unknown airport has no zone until the user gives one', () => {
  expect(zoneOf('QQQ', {})).toBeUndefined();
  expect(zoneOf('QQQ', { QQQ: 'Asia/Dubai' })).toBe('Asia/Dubai');
});

test('the source table is corrected', () => {
  expect(['BSZ', 'URC', 'OVD'].map((iata) => zoneOf(iata, {}))).toEqual([
    'Asia/Bishkek',
    'Asia/Shanghai',
    'Europe/Madrid',
  ]);
});

test.each([
  ['lgw', 'LGW'],
  ['London', 'LHR'],
  ['sao paulo', 'GRU'],
  ['gatwick', 'LGW'],
  ['zür', 'ZRH'],
])('%s suggests %s first', (typed, iata) => {
  expect(suggestAirports(typed, 5)[0].iata).toBe(iata);
});

test('airports share a city only if they are near each other', () => {
  expect([serveOneCity('LHR', 'LGW'), serveOneCity('BSL', 'MLH'), serveOneCity('PDX', 'PWM')]).toEqual([
    true,
    true,
    false,
  ]);
});
