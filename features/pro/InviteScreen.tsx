import { GRANT_DAYS, INVITE_CODE_LENGTH } from '@crosscheck/shared';
import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Button, Figures, HeroCard, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/stores/feedback';
import { fetchInviteCode, useAccount } from './account';
import { useEntitlement } from './entitlementStore';
import { Pitch } from './Pitch';
import { useConnection } from './useConnection';

export function InviteScreen() {
  const services = useServices();
  const token = useAccount(({ account }) => account?.token);
  const { freeDaysLeft } = useEntitlement();
  const { connected, noteOutage } = useConnection();
  const [fetched, setFetched] = useState<{ token: string; code: string }>();
  const code = fetched?.token === token ? fetched?.code : undefined;

  const getCode = useCallback(async () => {
    if (!token) return router.push('/sign-in');
    await fetchInviteCode(services).then((own) => setFetched({ token, code: own }), noteOutage);
  }, [services, token, noteOutage]);
  useEffect(() => {
    if (token && connected && !code) void attempt(getCode);
  }, [token, connected, code, getCode]);

  const share = (own: string) =>
    services.shareText(
      `Try Crosscheck, the offline roster app for cabin crew. Redeem my code ${own} and we both get ${GRANT_DAYS} days of Pro free: ${services.api.inviteLink(own)}`,
    );

  return (
    <Screen
      title="Invite"
      footer={
        code ? (
          <Button icon="share-alt" label="Share invite link" onPress={() => share(code)} />
        ) : (
          <Button label="Get my invite code" disabled={!connected} onPress={getCode} />
        )
      }
    >
      <Pitch
        title="Give a week, get a week"
        text={`Each colleague who redeems your code gets ${GRANT_DAYS} free days, and ${GRANT_DAYS} more are added to yours.`}
        connected={connected}
      />
      <HeroCard gap={10}>
        <Text variant="label" colour="soft">
          Your invite code
        </Text>
        <Text variant="code" colour={code ? 'accent' : 'faint'} selectable aria-hidden={!code}>
          {code ?? '–'.repeat(INVITE_CODE_LENGTH)}
        </Text>
        <Text variant="support" colour="soft">
          They open your link, or type the code under Profile → Redeem code.
        </Text>
      </HeroCard>
      <Figures
        figures={[
          { label: 'Free days left', value: freeDaysLeft },
          { label: 'Per colleague', value: `+${GRANT_DAYS}` },
        ]}
      />
    </Screen>
  );
}
