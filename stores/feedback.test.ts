import { expect, test } from 'vitest';
import { failureText } from './feedback';

test('a phone’s error is shown without its wrapping', () => {
  const wrapped =
    "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: Error code \r: database or disk is full";
  expect(failureText(new Error(wrapped))).toBe('database or disk is full');
  expect(failureText(new Error('Needs a connection'))).toBe('Needs a connection');
});
