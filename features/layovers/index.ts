import type { AlertSource } from '@/features/reminders';

export { LayoverStrip as LayoverLink } from '@/features/duties';
export const CurrentLayover = () => null;
export const pickupAlerts: AlertSource = async () => [];
