export { reportAlerts, type AlertSource } from './plan';
export { ReminderBanner } from './ReminderBanner';
export { ReportReminders } from './ReportReminders';
export { useReminderSync } from './useReminderSync';
