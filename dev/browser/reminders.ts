import { SECOND } from '@/lib/time';
import type { AlertText, ReminderPermission, Reminders, ScheduledAlert } from '@/services/reminders';

type StoredAlert = ScheduledAlert & AlertText;

const ALERTS_KEY = 'dev.reminders';
/** Set this to "denied" in the browser's local storage to see the banner. */
const PERMISSION_KEY = 'dev.reminderPermission';

const stored = (): StoredAlert[] => JSON.parse(localStorage.getItem(ALERTS_KEY) ?? '[]');
const store = (alerts: StoredAlert[]) => localStorage.setItem(ALERTS_KEY, JSON.stringify(alerts));
const permission = async () => (localStorage.getItem(PERMISSION_KEY) ?? 'unasked') as ReminderPermission;

function showBanner({ title, body }: StoredAlert, onClick: () => void): void {
  const banner = Object.assign(document.createElement('button'), { innerText: `${title}\n${body}` });
  banner.style.cssText =
    'position:fixed;inset:8px 0 auto;margin:auto;width:300px;padding:14px;border-radius:16px;text-align:left';
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
}

/** Keeps alerts in local storage, and shows each as a banner over the page when it is due. */
export const browserReminders: Reminders = {
  schedule: async (dutyId, times, text) =>
    store([...stored(), ...times.map((fireAt) => ({ dutyId, fireAt, ...text }))]),
  cancelAll: async () => store([]),
  scheduled: async () => stored(),
  permission,
  async askPermission() {
    if ((await permission()) === 'unasked') localStorage.setItem(PERMISSION_KEY, 'granted');
    return permission();
  },
  async openSystemSettings() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
  onTap(listener) {
    const timer = setInterval(() => {
      const [due, ...later] = stored().sort((a, b) => a.fireAt - b.fireAt);
      if (!due || due.fireAt > Date.now()) return;
      store(later);
      showBanner(due, () => listener(due.dutyId));
    }, SECOND);
    return () => clearInterval(timer);
  },
};
