import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Security } from '../security';

export const deviceSecurity: Security = {
  secrets: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  newSalt: randomUUID,
  digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  canRecognise: () => isEnrolledAsync().catch(() => false),
  recognise: (promptMessage) =>
    // With the fallback on, the phone's own passcode would open the app.
    authenticateAsync({ promptMessage, disableDeviceFallback: true, fallbackLabel: '' }).then(
      ({ success }) => success,
      () => false,
    ),
};
