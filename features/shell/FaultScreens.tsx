import { router, type ErrorBoundaryProps } from 'expo-router';
import { Button, Empty, Screen } from '@/components/ui';
import { failureText } from '@/stores/feedback';
import { Themed } from './Themed';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Themed>
      <Screen kind="tab" title="Crosscheck">
        <Empty
          icon="exclamation-triangle"
          title="Something went wrong"
          text={`${failureText(error)}\n\nWhat you saved is still on this phone.`}
        >
          <Button label="Try again" onPress={retry} />
        </Empty>
      </Screen>
    </Themed>
  );
}

export function UnknownLinkScreen() {
  return (
    <Screen title="Link">
      <Empty
        icon="search"
        title="That link leads nowhere"
        text="It may be mistyped, or meant for a newer version of Crosscheck."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </Empty>
    </Screen>
  );
}
