import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { AppCover, Button, Empty, Screen } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { AskPin } from './AskPin';
import { EraseScreen } from './EraseScreen';
import { loadLock, notePresence, unlockByFace, useLock } from './store';

function UnreadablePin() {
  const services = useServices();
  const [erasing, setErasing] = useState(false);
  if (erasing) return <EraseScreen onBack={() => setErasing(false)} />;
  return (
    <Screen kind="tab" title="Crosscheck">
      <Empty
        icon="lock"
        title="Your PIN can’t be checked"
        text="The phone’s secure storage didn’t answer, so the app stays locked. Your data is still here. If trying again doesn’t help, restart the phone."
      >
        <Button label="Try again" onPress={() => loadLock(services)} />
        <Button kind="quietDestroy" label="Erase all data" onPress={() => setErasing(true)} />
      </Empty>
    </Screen>
  );
}

function LockScreen() {
  const services = useServices();
  const { record, unreadable } = useLock();
  if (unreadable) return <UnreadablePin />;
  return (
    <AskPin
      hint="Crosscheck is locked."
      onRight={() => notePresence({ type: 'unlocked' })}
      onFace={record?.faceEnabled ? () => unlockByFace(services) : undefined}
    />
  );
}

/**
 * The lock is not a route, so nothing can navigate past it. At launch the app is not even mounted until it opens;
 * later it is only covered, so that a half-typed form or a half-read PDF is still there afterwards.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const locked = useLock((state) => state.locked);
  const relocks = useLock((state) => state.relocks);
  const hiding = useLock(({ away, record }) => away && record?.lockEnabled === true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      const type = state === 'active' || state === 'background' ? state : 'inactive';
      notePresence({ type, at: { wall: Date.now(), uptime: performance.now() } });
    });
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (locked) void unlockByFace(services);
  }, [locked, relocks, services]);

  return (
    <AppCover covered={locked || hiding} screen={locked && <LockScreen key={relocks} />}>
      {children}
    </AppCover>
  );
}
