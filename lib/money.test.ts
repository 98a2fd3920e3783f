import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addUp,
  exchange,
  invertRate,
  moneyText,
  quoteOf,
  RATE_DECIMALS,
  readAmount,
  suggestCurrencies,
  typeable,
} from './money';

const fromMinor = (minor, decimals) => addUp([`${minor}e-${decimals}`]);

test.each([
  ['12,50', 2, '12.5'],
  [' 12.50 ', 2, '12.5'],
  [',5', 2, '0.5'],
  ['12.', 2, '12'],
  ['1,234.56', 2, '1234.56'],
  ['1.234,56', 2, '1234.56'],
  ['1\u202f234,56', 2, '1234.56'],
  ['1’234.50', 2, '1234.5'],
  ['1,23,456', 2, '123456'],
  ['1.500.000', 2, '1500000'],
  ['١٢٫٥', 2, '12.5'],
  ['３，０００', 0, '3000'],
  ['3.000', 0, '3000'],
  ['0,250', 3, '0.25'],
  ['1234.567', 3, '1234.567'],
])('%s with %i decimals is %s', (typed, decimals, amount) => {
  expect(readAmount(typed, decimals)).toEqual({ amount });
});

test.each(['', '.', '-5', '1e3', '$12', '12 50', '1.2.3', '1,234,56', '1,23,456,789', '0.005', '10000000000'])(
  '"%s" is refused',
  (typed) => expect(readAmount(typed, 2)).toEqual({ problem: expect.any(String) }),
);

test('an amount that could be read two ways is queried', () => {
  expect(readAmount('1,250', 3).readings).toEqual(['1.25', '1250']);
  expect(readAmount('1.250', 2).readings).toEqual(['1.25', '1250']);
  expect(readAmount('1,350', RATE_DECIMALS).readings).toEqual(['1.35', '1350']);
  // More likely a slip of the thumb than twelve thousand dollars.
  expect(readAmount('12.505', 2).readings).toEqual(['12505']);
});

test('each currency has its own minor unit', () => {
  expect([moneyText('3000', 'JPY'), moneyText('1.25', 'KWD'), moneyText('-1234.5', 'USD')]).toEqual([
    '3,000 JPY',
    '1.250 KWD',
    '−1,234.50 USD',
  ]);
  expect(['JPY', 'USD', 'KWD'].map((into) => exchange('10', '1.23456', into))).toEqual(['12', '12.35', '12.346']);
  expect(readAmount('3.50', 0)).toEqual({ problem: 'This currency has no decimals.' });
});

test('no region’s spelling is ever read as another amount', () => {
  const regions = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR');
  const minors = fc.oneof(fc.nat(999_999), fc.nat());
  fc.assert(
    fc.property(minors, fc.constantFrom(0, 2, 3), regions, (minor, decimals, region) => {
      const amount = fromMinor(minor, decimals);
      const read = readAmount(Number(amount).toLocaleString(region), decimals);
      expect(read.readings ?? [read.amount]).toContain(amount);
      expect(readAmount(typeable(amount, decimals), decimals)).toEqual({ amount });
    }),
    { numRuns: 1000 },
  );
});

test('a rate typed the other way round exchanges as a division would, and is offered again as typed', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.integer({ min: 1, max: 30_000 }), (cents, quote) => {
      const divided = (2n * BigInt(cents) + BigInt(quote)) / (2n * BigInt(quote));
      expect(exchange(fromMinor(cents, 2), invertRate(String(quote)), 'USD')).toBe(fromMinor(divided, 2));
    }),
    { numRuns: 1000 },
  );
  expect(exchange('0.15', invertRate('30'), 'USD')).toBe('0.01');
  expect(quoteOf(invertRate('151.37'))).toEqual({ quote: '151.37', inverted: true });
  expect(quoteOf('0.0067')).toEqual({ quote: '0.0067', inverted: false });
});

test('currencies are found by code or name, without accounting units', () => {
  expect(suggestCurrencies('yen')).toEqual(['JPY']);
  expect(suggestCurrencies('us')).toEqual(['USD']);
});
