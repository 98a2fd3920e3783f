import { LOGIN_CODE_LENGTH, LOGIN_CODE_MINUTES, loginRequestSchema } from '@crosscheck/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, goBack, Notice, Row, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/feedback';
import { continueAnonymously, logInByEmail, useAccount } from './account';
import { useDetourEnd } from './signInDetour';
import { Pitch } from './Pitch';
import { useServerForm } from './useServerForm';

const addressResolver = zodResolver(loginRequestSchema.pick({ email: true }));
const codeResolver = zodResolver(loginRequestSchema.pick({ code: true }).required());

/** Gives a function that closes the screen, unless the user has left it while the server was answering. */
function useFinish(hasInput: boolean) {
  const navigation = useNavigation();
  const markSaved = useDiscardGuard(hasInput);
  return () => {
    markSaved();
    if (navigation.isFocused()) goBack();
  };
}

function AskAddress({ typed, onMailed }: { typed: string; onMailed(email: string): void }) {
  const services = useServices();
  const { account } = useAccount();
  const form = useForm({ resolver: addressResolver, defaultValues: { email: typed } });
  const finish = useFinish(form.formState.isDirty);
  const { connected, submit } = useServerForm(form, 'email', async ({ email }) => {
    await services.api.mailLoginCode(email);
    onMailed(email);
  });

  const footer = (
    <>
      <Button label="E-mail me a code" disabled={!connected} onPress={submit} />
      {!account && (
        <Button
          kind="outline"
          label="Continue anonymously"
          disabled={!connected}
          onPress={() => continueAnonymously(services).then(finish)}
        />
      )}
    </>
  );
  return (
    <Screen title="Sign in" footer={footer}>
      <Pitch
        title="Keep your free days"
        text="With an e-mail they follow you to a new phone. Without one they stay on this phone."
        connected={connected}
      />
      <FormText
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Notice
        icon="shield-check"
        text="The server keeps your address only in scrambled form, and never sees your roster."
      />
    </Screen>
  );
}

function AskCode({ email, onChangeAddress }: { email: string; onChangeAddress(): void }) {
  const services = useServices();
  const form = useForm({ resolver: codeResolver, defaultValues: { code: '' } });
  const finish = useFinish(form.formState.isDirty);
  const { connected, submit } = useServerForm(form, 'code', async ({ code }) => {
    await logInByEmail(services, email, code);
    showToast('Signed in');
    finish();
  });

  async function mailAgain() {
    await services.api.mailLoginCode(email);
    form.reset();
    showToast('A new code is on its way');
  }

  return (
    <Screen title="Sign in" footer={<Button label="Sign in" disabled={!connected} onPress={submit} />}>
      <Pitch
        title="Check your e-mail"
        text={`A ${LOGIN_CODE_LENGTH}-digit code went to ${email}. It works for ${LOGIN_CODE_MINUTES} minutes.`}
        connected={connected}
      />
      <FormText
        control={form.control}
        name="code"
        label="Sign-in code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Row wrap>
        <Button small kind="outline" label="Send a new code" disabled={!connected} onPress={mailAgain} />
        <Button small kind="outline" label="Change address" onPress={onChangeAddress} />
      </Row>
    </Screen>
  );
}

export function SignInFlow() {
  const [{ email, mailed }, setProgress] = useState({ email: '', mailed: false });
  useDetourEnd();
  return mailed ? (
    <AskCode email={email} onChangeAddress={() => setProgress({ email, mailed: false })} />
  ) : (
    <AskAddress typed={email} onMailed={(address) => setProgress({ email: address, mailed: true })} />
  );
}
