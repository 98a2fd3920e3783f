import type { KeyValueStore } from './storage';

export interface Security {
  /** The keychain or keystore. */
  secrets: KeyValueStore;
  newSalt(): string;
  /** SHA-256, in hexadecimal. */
  digest(text: string): Promise<string>;
  /** Whether the phone knows a face or a fingerprint, and lets the app use it. */
  canRecognise(): Promise<boolean>;
  /** False when it is unavailable, denied, cancelled or someone else. */
  recognise(prompt: string): Promise<boolean>;
}
