import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH, LOGIN_CODE_LENGTH } from '@crosscheck/shared';

/** Has neither half of 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V. */
const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

const randomText = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newInviteCode = (): string => randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH);
export const newLoginCode = (): string => randomText('0123456789', LOGIN_CODE_LENGTH);
export const newToken = (): string => randomBytes(32).toString('base64url');

/** A token is too long to guess, so its hash needs no key. */
export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

/** For values that could be found from a plain hash by trying them all. */
export type KeyedHash = (kind: 'email' | 'login' | 'installation' | 'limit', value: string) => Buffer;

export const keyedHash =
  (secret: string): KeyedHash =>
  (kind, value) =>
    createHmac('sha256', secret).update(`${kind}:${value}`).digest();
