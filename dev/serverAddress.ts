import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** `npm run dev` starts the server on the machine that serves the app. A browser test names its own in local storage. */
export function devServerAddress(): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (Platform.OS === 'web')
    return localStorage.getItem('dev.server') ?? (port && `http://${location.hostname}:${port}`);
  return port && `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${port}`;
}
