import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { notificationReminders } from './dev/notificationReminders';
import type { Services } from './services';
import { createApi } from './services/api';
import { deviceServices } from './services/device';

const services: Services = {
  ...deviceServices(),
  api: createApi(process.env.EXPO_PUBLIC_API_URL),
  // A store's version of Billing goes here.
  billing: undefined,
  reminders: notificationReminders(),
};

registerRootComponent(() => createElement(App, { services }));
