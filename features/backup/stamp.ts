import { APP_VERSION } from '@/services/version';
import type { Stamp } from './store';

export const stampNow = (): Stamp => ({ now: Date.now(), appVersion: APP_VERSION });
