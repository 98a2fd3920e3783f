import type { ComponentType } from 'react';
import type { Api } from './api';
import type { Billing } from './billing';
import type { Database } from './db';
import type { Files } from './files';
import type { Reminders } from './reminders';
import type { Security } from './security';
import type { Speech } from './speech';
import type { KeyValueStore } from './storage';

export type Feel = 'select' | 'press' | 'success' | 'warning' | 'error';

export interface WallClockPickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM, with no zone. */
  value: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface WallClockPicker {
  /** It opens as a system dialog with its own buttons, and needs no sheet around it. */
  isDialog: boolean;
  Picker: ComponentType<WallClockPickerProps>;
}

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Services {
  api: Api;
  /** Without it, the Paywall says that purchases are unavailable. */
  billing?: Billing;
  database: Database;
  storage: KeyValueStore;
  files: Files;
  reminders: Reminders;
  security: Security;
  speech: Speech;
  wallClockPicker: WallClockPicker;
  /** Offers text or a link through the share sheet. */
  shareText(text: string): Promise<void>;
  haptic(feel: Feel): void;
  /** Asked afresh each time, since crew change zones while the app runs. */
  phoneZone(): string | null;
}
