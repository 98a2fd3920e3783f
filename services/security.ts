import type { KeyValueStore } from './storage';

export interface Security {
  /** The keychain or keystore. */
  secrets: KeyValueStore;
}
