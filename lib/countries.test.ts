import { ShortNumberInfo } from 'google-libphonenumber';
import { expect, test } from 'vitest';
import { airportCodes } from './airports';
import { countryAt, emergencyLines } from './countries';
import { currencyName } from './money';

/** Well-established numbers that libphonenumber does not class as emergency numbers. */
const UNLISTED = {
  BL: ['17', '15'],
  CI: ['185'],
  CW: ['912'],
  ET: ['907'],
  FJ: ['910'],
  HN: ['911'],
  LK: ['1990'],
  NF: ['000'],
  NG: ['112'],
  PA: ['104', '103'],
  PE: ['106'],
  RS: ['192', '194', '193'],
  RW: ['912'],
  SN: ['1515'],
  SX: ['911', '912'],
  TT: ['811'],
  UZ: ['102', '103', '101'],
};

const countries = [
  ...new Map(
    airportCodes()
      .map(countryAt)
      .map((country) => [country.code, country]),
  ).values(),
];

test('every airport has its essentials', () => {
  for (const country of countries) {
    const { code, name, plugs, volts, drives, currencies } = country;
    expect([name, plugs.join(''), volts, drives].join('|'), code).toMatch(
      /^.+\|[A-O]+\|\d{3}(\/\d{3})?\|(left|right)$/,
    );
    expect(currencies.filter((currency) => currencyName(currency) === currency)).toEqual([]);
  }
  const lacking = countries.filter(({ currencies, languages }) => !currencies[0] || !languages[0]);
  expect(lacking.map(({ name }) => name)).toEqual(['Antarctica']);
});

test('libphonenumber knows every emergency number but the named exceptions', () => {
  const known = ShortNumberInfo.getInstance();
  const unlisted = countries.map((country) => [
    country.code,
    emergencyLines(country).flatMap(({ number }) => (known.isEmergencyNumber(number, country.code) ? [] : number)),
  ]);
  expect(Object.fromEntries(unlisted.filter(([, numbers]) => numbers.length > 0))).toEqual(UNLISTED);
});

test('a number that several services share is listed once', () => {
  expect(emergencyLines(countryAt('HND'))).toEqual([
    { number: '110', services: ['police'] },
    { number: '119', services: ['ambulance', 'fire'] },
  ]);
});
