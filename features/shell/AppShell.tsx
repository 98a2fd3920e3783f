import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackHost, OnceUncovered } from '@/components/ui';
import { pickupAlerts } from '@/features/layovers';
import { LockGate } from '@/features/lock';
import { useEntitlementSync } from '@/features/pro';
import { reportAlerts, useReminderSync, type AlertSource } from '@/features/reminders';
import { WelcomeScreen } from '@/features/setup';
import { useSettings } from '@/stores/settings';
import { usePalette } from '@/theme';
import { Themed } from './Themed';
import { useStartUp } from './useStartUp';

const ALERT_SOURCES: AlertSource[] = [reportAlerts, pickupAlerts];

function Routes() {
  useReminderSync(ALERT_SOURCES);
  useEntitlementSync();
  return (
    <Stack
      screenLayout={({ children }) => <OnceUncovered>{children}</OnceUncovered>}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }}
    />
  );
}

/** Onboarding stands in front of the routes and is not one of them, so a link that opened the app continues after it. */
export function AppShell() {
  const started = useStartUp();
  const onboarded = useSettings(({ baseIata }) => baseIata !== '');
  if (!started) return null;
  return (
    <GestureHandlerRootView>
      <Themed>
        <LockGate>
          {onboarded ? <Routes /> : <WelcomeScreen />}
          <FeedbackHost />
        </LockGate>
      </Themed>
    </GestureHandlerRootView>
  );
}
