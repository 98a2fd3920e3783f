import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Share } from 'react-native';
import type { Services } from '..';
import { createDatabase } from '../db';
import { deviceFiles } from './files';
import { playHaptic } from './haptics';
import { deviceSecurity } from './security';
import { deviceSpeech } from './speech';
import { openDeviceSqlite } from './sqlite';
import { deviceWallClockPicker } from './wallClockPicker';

// Hermes has no global crypto, and the calendar library calls it.
globalThis.crypto ??= { randomUUID, getRandomValues } as Crypto;

/** The phone's own services. Nothing is opened until it is used. */
export function deviceServices(): Omit<Services, 'api' | 'reminders'> {
  return {
    database: createDatabase(openDeviceSqlite, randomUUID),
    storage: AsyncStorage,
    files: deviceFiles,
    security: deviceSecurity,
    speech: deviceSpeech,
    // expo-sharing takes only files.
    shareText: async (message) => void (await Share.share({ message })),
    wallClockPicker: deviceWallClockPicker,
    haptic: playHaptic,
    // Hermes keeps the zone that it started in, so ask the system.
    phoneZone: () => getCalendars()[0].timeZone,
  };
}
