import { GRANT_DAYS, redeemRequestSchema } from '@crosscheck/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, goBack, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { readAccount, redeemInvite } from './account';
import { detourToSignIn } from './signInDetour';
import { useEntitlement } from './entitlementStore';
import { FreeDaysCard } from './FreeDaysCard';
import { Pitch } from './Pitch';
import { useServerForm } from './useServerForm';

function RedeemForm({ linkedCode, onRedeemed }: { linkedCode: string; onRedeemed(): void }) {
  const services = useServices();
  const { freeDaysLeft } = useEntitlement();
  const form = useForm({ resolver: zodResolver(redeemRequestSchema), values: { code: linkedCode } });
  useDiscardGuard(form.formState.isDirty);
  const { connected, submit } = useServerForm(form, 'code', async ({ code }) => {
    if (!(await readAccount(services))) await detourToSignIn();
    if (!(await readAccount(services))) return;
    await redeemInvite(services, code);
    services.haptic('success');
    onRedeemed();
  });

  return (
    <Screen title="Redeem code" footer={<Button label="Redeem" disabled={!connected} onPress={submit} />}>
      <Pitch
        title="Got an invite?"
        text={`You and your colleague each get ${GRANT_DAYS} days of Pro free. You can redeem one code.`}
        connected={connected}
      />
      <FormText
        control={form.control}
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {freeDaysLeft > 0 && <FreeDaysCard />}
    </Screen>
  );
}

export function RedeemScreen() {
  const { code = '' } = useLocalSearchParams();
  const [redeemed, setRedeemed] = useState(false);
  if (!redeemed) return <RedeemForm linkedCode={String(code).toUpperCase()} onRedeemed={() => setRedeemed(true)} />;
  return (
    <Screen title="Redeem code" footer={<Button label="Done" onPress={goBack} />}>
      <Pitch
        connected
        title={`${GRANT_DAYS} free days added`}
        text="Your colleague got theirs too. Invite others to earn more."
      />
      <FreeDaysCard />
    </Screen>
  );
}
