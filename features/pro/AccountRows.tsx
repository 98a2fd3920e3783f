import { router } from 'expo-router';
import { ItemRow, ListCard, Section } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { ask, showToast } from '@/stores/feedback';
import { eraseAccount, leaveAccount, useAccount } from './account';

export function AccountRows() {
  const services = useServices();
  const { account } = useAccount();
  if (!account) return null;
  const { email } = account;

  async function leave() {
    const message = email
      ? `Your free days and invite code come back when you sign in as ${email}.`
      : 'This account has no e-mail, so its free days and invite code will be lost for good. Add an e-mail first to keep them.';
    if (!(await ask({ title: 'Sign out?', message, confirmLabel: 'Sign out', destructive: !email }))) return;
    await leaveAccount(services);
    showToast('Signed out');
  }

  async function erase() {
    const message =
      'Its free days and invite code are erased from the server for good. Your roster stays on this phone, and a subscription runs until you cancel it in your store account.';
    if (!(await ask({ title: 'Delete your account?', message, confirmLabel: 'Delete account', destructive: true })))
      return;
    await eraseAccount(services);
    showToast('Account deleted');
  }

  return (
    <Section label="Account">
      <ListCard>
        {email ? (
          <ItemRow icon="user" title="Signed in" detail={email} />
        ) : (
          <ItemRow
            icon="envelope"
            title="Add an e-mail"
            detail="Keep your free days on a new phone"
            onPress={() => router.push('/sign-in')}
          />
        )}
        <ItemRow icon="signout" title="Sign out" onPress={leave} />
        <ItemRow icon="trash-alt" title="Delete account" colour="danger" onPress={erase} />
      </ListCard>
    </Section>
  );
}
