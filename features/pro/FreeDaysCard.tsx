import { GRANT_DAYS } from '@crosscheck/shared';
import { HeroCard, Meter, Row, Tag, Text } from '@/components/ui';
import { counted } from '@/lib/text';
import { clockText, dayText, wallTime } from '@/lib/time';
import { entitlementOf, OFFLINE_DAYS, type EntitlementCache } from './entitlement';
import { useEntitlementCache } from './entitlementStore';

const STATUS = { purchase: 'Subscribed', referral: 'Pro active', none: 'Free plan' };

export const PAUSED_TEXT = `Pro pauses after ${OFFLINE_DAYS} days offline. Connect once to bring it back.`;

function footnote(cache: EntitlementCache): string {
  const { awaitsCheck, freeDaysLeft, source } = entitlementOf(cache);
  if (awaitsCheck) return PAUSED_TEXT;
  if (source === 'purchase') return 'Manage your subscription in your store account. Any free days run alongside it.';
  if (!cache.referral || freeDaysLeft === 0) return `Invite a colleague and you both get ${GRANT_DAYS} days.`;
  const { date, minutes } = wallTime(cache.referral.expiresAt, 'UTC');
  return `Until ${dayText(date)}, ${clockText(minutes)} UTC`;
}

/** The Pro status and the tracker of free days. */
export function FreeDaysCard() {
  const cache = useEntitlementCache();
  const { proActive, source, freeDaysLeft, awaitsCheck } = entitlementOf(cache);
  const wholeWeeks = Math.max(1, Math.ceil(freeDaysLeft / GRANT_DAYS));
  return (
    <HeroCard gap={10}>
      <Row spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          Crosscheck Pro
        </Text>
        <Tag label={awaitsCheck ? 'Paused' : STATUS[source]} tone={proActive ? 'lime' : 'plain'} />
      </Row>
      {source === 'purchase' && freeDaysLeft === 0 ? (
        <Text variant="figure" colour="accent">
          Everything is unlocked
        </Text>
      ) : (
        <Row
          accessible
          role="group"
          aria-label={`${counted(freeDaysLeft, 'free Pro day')} left`}
          align="baseline"
          gap={8}
        >
          <Text variant="hero" colour={freeDaysLeft > 0 ? 'accent' : 'ink'}>
            {freeDaysLeft}
          </Text>
          <Text variant="compact" grow>
            free Pro {freeDaysLeft === 1 ? 'day' : 'days'} left
          </Text>
        </Row>
      )}
      {freeDaysLeft > 0 && <Meter label="Free days" share={freeDaysLeft / (wholeWeeks * GRANT_DAYS)} />}
      <Text variant="support" colour="soft">
        {footnote(cache)}
      </Text>
    </HeroCard>
  );
}
