import type { Instant } from '@/lib/time';

export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface AlertText {
  title: string;
  body: string;
}

export interface ScheduledAlert {
  dutyId: string;
  fireAt: Instant;
}

/** Local notifications. */
export interface Reminders {
  schedule(dutyId: string, fireAt: Instant[], text: AlertText): Promise<void>;
  cancelAll(): Promise<void>;
  /** What the system really holds. */
  scheduled(): Promise<ScheduledAlert[]>;
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: (dutyId: string) => void): () => void;
}
