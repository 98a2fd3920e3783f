import { create } from 'zustand';
import { createQueue } from '@/lib/queue';
import type { Services } from '@/services';
import { ask } from '@/stores/feedback';
import { afterWrongPin, NO_FAILURES, PIN_LENGTH, pinRecordSchema, waitLeft, type PinRecord } from './pin';
import { atLaunch, nextPresence, type Presence, type PresenceEvent } from './presence';

type LockServices = Pick<Services, 'security' | 'storage'>;

interface LockState extends Presence {
  record: PinRecord | null;
  /** There is a PIN, but the phone would not give it up. The app stays locked. */
  unreadable: boolean;
}

const RECORD_KEY = 'lock';
/** In ordinary storage, which a reinstall clears. The keychain can outlive one, with a PIN that is long forgotten. */
const HAS_PIN_KEY = 'hasPin';

const enqueue = createQueue();

export const useLock = create<LockState>(() => ({ ...atLaunch(true), record: null, unreadable: false }));

export function notePresence(event: PresenceEvent): void {
  useLock.setState((state) => nextPresence(state, event, state.record?.lockEnabled ?? false));
}

export async function loadLock({ security, storage }: LockServices): Promise<void> {
  const hasPin = (await storage.getItem(HAS_PIN_KEY)) !== null;
  let record: PinRecord | null;
  try {
    const text = hasPin ? await security.secrets.getItem(RECORD_KEY) : null;
    record = text === null ? null : pinRecordSchema.parse(JSON.parse(text));
  } catch {
    return useLock.setState({ ...atLaunch(true), record: null, unreadable: true });
  }
  useLock.setState({ ...atLaunch(record?.lockEnabled ?? false), record, unreadable: false });
  if (hasPin && !record) {
    await storage.removeItem(HAS_PIN_KEY);
    void ask({
      title: 'The app lock is off',
      message: 'A PIN doesn’t move to a new or restored phone. Set it again in Profile → Security.',
    });
  }
}

async function writeRecord({ security }: LockServices, record: PinRecord): Promise<void> {
  await security.secrets.setItem(RECORD_KEY, JSON.stringify(record));
}

/** A first PIN also turns the lock on. */
export function savePin(services: LockServices, pin: string): Promise<void> {
  return enqueue(async () => {
    if (pin.length !== PIN_LENGTH || /\D/.test(pin)) throw new Error(`A PIN is exactly ${PIN_LENGTH} digits.`);
    const pinSalt = services.security.newSalt();
    const pinHash = await services.security.digest(pinSalt + pin);
    const { lockEnabled = true, faceEnabled = false } = useLock.getState().record ?? {};
    const record = { pinHash, pinSalt, lockEnabled, faceEnabled, ...NO_FAILURES };
    await writeRecord(services, record);
    if (!useLock.getState().record) await services.storage.setItem(HAS_PIN_KEY, 'true');
    useLock.setState({ record });
  });
}

export function saveLockOptions(
  services: LockServices,
  options: Partial<Pick<PinRecord, 'lockEnabled' | 'faceEnabled'>>,
): Promise<void> {
  return enqueue(async () => {
    const stored = useLock.getState().record;
    if (!stored) throw new Error('Set a PIN first.');
    const record = { ...stored, ...options };
    await writeRecord(services, record);
    useLock.setState({ record });
  });
}

/** The lock and face recognition go with it. */
export function removePin({ security, storage }: LockServices): Promise<void> {
  return enqueue(async () => {
    await storage.removeItem(HAS_PIN_KEY);
    useLock.setState({ locked: false, record: null, unreadable: false });
    await security.secrets.removeItem(RECORD_KEY);
  });
}

/** The count holds in memory even if it cannot be stored, so a full phone neither bars its owner nor gives free tries. */
async function countAttempt(services: LockServices, record: PinRecord): Promise<void> {
  await writeRecord(services, record).catch(() => undefined);
  useLock.setState({ record });
}

/** The record, unless there is none or entry is blocked. */
function openToTries(): PinRecord | null {
  const { record } = useLock.getState();
  return record && waitLeft(record.lockoutUntil, Date.now()) === 0 ? record : null;
}

/** A wrong PIN is stored before it is reported, so closing the app cannot take it back. */
export function checkPin(services: LockServices, pin: string): Promise<boolean> {
  return enqueue(async () => {
    const record = openToTries();
    if (!record) return false;
    const right = (await services.security.digest(record.pinSalt + pin)) === record.pinHash;
    await countAttempt(services, { ...record, ...(right ? NO_FAILURES : afterWrongPin(record, Date.now())) });
    return right;
  });
}

export async function checkFace(services: LockServices, prompt: string): Promise<boolean> {
  // Outside the queue, so that a prompt which never answers cannot hold up the keypad.
  if (!openToTries()?.faceEnabled || !(await services.security.recognise(prompt))) return false;
  return enqueue(async () => {
    const record = openToTries();
    if (record) await countAttempt(services, { ...record, ...NO_FAILURES });
    return record !== null;
  });
}

export async function unlockByFace(services: LockServices): Promise<void> {
  if (await checkFace(services, 'Unlock Crosscheck')) notePresence({ type: 'unlocked' });
}
