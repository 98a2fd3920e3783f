import { SECOND, type Instant } from '@/lib/time';

const GRACE = 60 * SECOND;

/** The wall clock can be set by hand and the uptime stops while the phone sleeps, so an absence is timed on both. */
interface Clocks {
  wall: Instant;
  uptime: number;
}

export interface Presence {
  locked: boolean;
  /** In the app switcher, under a system prompt or in the background. */
  away: boolean;
  leftAt: Clocks | null;
  /** How often the lock has closed again since launch. Each time, the lock screen starts afresh. */
  relocks: number;
}

export type PresenceEvent = { type: 'active' | 'inactive' | 'background'; at: Clocks } | { type: 'unlocked' };

export const atLaunch = (locked: boolean): Presence => ({ locked, away: false, leftAt: null, relocks: 0 });

function outstayed(left: Clocks, back: Clocks): boolean {
  return back.wall < left.wall || Math.max(back.wall - left.wall, back.uptime - left.uptime) >= GRACE;
}

export function nextPresence(state: Presence, event: PresenceEvent, lockEnabled: boolean): Presence {
  switch (event.type) {
    // Face recognition itself makes the app inactive, so that state is covered but never timed.
    case 'inactive':
      return { ...state, away: true };
    case 'background':
      return { ...state, away: true, leftAt: state.leftAt ?? event.at };
    case 'active':
      return lockEnabled && state.leftAt && outstayed(state.leftAt, event.at)
        ? { ...atLaunch(true), relocks: state.relocks + 1 }
        : { ...state, away: false, leftAt: null };
    case 'unlocked':
      return { ...state, locked: false, away: state.leftAt !== null };
  }
}
