import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { notificationReminders } from './dev/notificationReminders';
import type { Services } from './services';
import { deviceServices } from './services/device';

const services: Services = { ...deviceServices(), reminders: notificationReminders() };

registerRootComponent(() => createElement(App, { services }));
