export { reportAlerts, type AlertSource } from './plan';
export { ReminderBanner } from './ReminderBanner';
export { ReminderList, ReportReminders } from './ReminderList';
export { useReminderSync } from './useReminderSync';
