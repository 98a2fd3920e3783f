import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { deviceServices } from '@/services/device';
import { browserServices } from './browser';

function phoneServices() {
  // Loaded only on a phone: in a browser, expo-notifications logs a warning as it loads.
  const { notificationReminders }: typeof import('./notificationReminders') = require('./notificationReminders');
  return { ...deviceServices(), reminders: notificationReminders() };
}

const services = Platform.OS === 'web' ? browserServices() : phoneServices();

registerRootComponent(() => <App services={services} />);
