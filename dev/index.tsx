import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/services';
import { createApi } from '@/services/api';
import { deviceServices } from '@/services/device';
import { browserServices } from './browser';
import { localBilling } from './localBilling';
import { devServerAddress } from './serverAddress';

function phoneServices() {
  // Loaded only on a phone: in a browser, expo-notifications logs a warning as it loads.
  const { notificationReminders }: typeof import('./notificationReminders') = require('./notificationReminders');
  return { ...deviceServices(), reminders: notificationReminders() };
}

const platformServices = Platform.OS === 'web' ? browserServices() : phoneServices();
const services: Services = {
  ...platformServices,
  api: createApi(devServerAddress()),
  // Set this key in a browser to see the Paywall of a release that has no store.
  billing: globalThis.localStorage?.getItem('dev.noStore') ? undefined : localBilling(platformServices.storage),
};

registerRootComponent(() => <App services={services} />);
