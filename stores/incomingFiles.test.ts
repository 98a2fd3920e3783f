import { expect, test } from 'vitest';
import { handedOverUri, routeIncomingLink } from './incomingFiles';

test('a handed-over file reaches the import screen with its address intact', () => {
  const path = 'content://downloads/document/msf%3A12';
  const [route, position] = routeIncomingLink({ path }).split('?file=');
  expect([route, handedOverUri(position)]).toEqual(['/import', path]);
});

test('other links pass through, and cannot name a file', () => {
  expect(routeIncomingLink({ path: 'crosscheck://schedule' })).toBe('crosscheck://schedule');
  expect(handedOverUri('file:///private.pdf')).toBeUndefined();
});
