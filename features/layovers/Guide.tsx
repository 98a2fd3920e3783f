import { useState } from 'react';
import { AutosaveField } from '@/components/forms';
import { Button, Card, HeroCard, IconTile, Notice, Row, Section, Text, type IconName } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { showTime } from '@/lib/duty';
import { dayText, type Instant } from '@/lib/time';
import { NEEDS_CONNECTION } from '@/services/api';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { Essentials } from './Essentials';
import { loadGuide, saveDestination, storeGuides } from './guides';
import { differenceFromBase } from './timeDifference';

const SECTION_ICONS = new Map<string, IconName>([
  ['See', 'map-marker'],
  ['Eat', 'restaurant'],
  ['Get around', 'bus'],
  ['Stay safe', 'shield-check'],
]);

interface GuideProps {
  iata: string;
  /** When the user gets there, since a clock change before then alters the difference from base. */
  arrivalAt?: Instant;
}

function LocalClock({ iata, arrivalAt = 0 }: GuideProps) {
  const settings = useSettings();
  const now = useNow();
  const difference = differenceFromBase(now, iata, settings);
  const onArrival = differenceFromBase(Math.max(now, arrivalAt), iata, settings);
  if (!difference) return null;
  const { clock, date } = showTime(now, iata, { ...settings, tz: 'local' });
  return (
    <HeroCard gap={4}>
      <Text variant="label" colour="faint">
        Now in {cityOf(iata)}
      </Text>
      <Row wrap align="baseline">
        <Text variant="hero" colour="accent">
          {clock}
        </Text>
        <Text variant="compact">{dayText(date)}</Text>
      </Row>
      <Text variant="support" colour="soft">
        {difference}
        {onArrival !== difference && `. ${onArrival} when you arrive.`}
      </Text>
    </HeroCard>
  );
}

function GuideRefresh({ fetchedAt }: { fetchedAt?: Instant }) {
  const { api, database } = useServices();
  const settings = useSettings();
  const [failed, setFailed] = useState(false);
  const fetched = fetchedAt && showTime(fetchedAt, null, settings);

  async function refresh() {
    const pack = await api.guides().catch(() => null);
    setFailed(!pack);
    if (!pack) return;
    await storeGuides(database, pack, Date.now());
    showToast('Guides are up to date');
  }

  return (
    <>
      {failed && <Notice tone="warning" title={NEEDS_CONNECTION} text="The guides on your phone are unchanged." />}
      <Row>
        <Text variant="support" colour="soft" grow>
          {fetched
            ? `Fetched ${dayText(fetched.date, 'dated')}, ${fetched.clock} ${fetched.zoneLabel}`
            : 'Guides came with the app'}
        </Text>
        <Button small kind="outline" icon="sync" label="Refresh" onPress={refresh} />
      </Row>
    </>
  );
}

/** Everything about a destination that does not depend on the visit. */
export function Guide({ iata, arrivalAt }: GuideProps) {
  const { database } = useServices();
  const loaded = useLiveQuery(loadGuide, iata);
  if (loaded?.iata !== iata) return null;
  const { guide, fetchedAt, destination } = loaded;
  return (
    <>
      <LocalClock iata={iata} arrivalAt={arrivalAt} />
      <Essentials iata={iata} />
      <Section label={`24 hours in ${guide?.city ?? cityOf(iata)}`}>
        {guide?.sections.map(({ heading, text }) => (
          <Card key={heading} gap={8}>
            <Row>
              <IconTile icon={SECTION_ICONS.get(heading) ?? 'info-circle'} size={32} tone="good" />
              <Text variant="heading" role="heading" aria-level={3} grow>
                {heading}
              </Text>
            </Row>
            <Text selectable>{text}</Text>
          </Card>
        ))}
        <Notice
          text={
            guide
              ? 'This guide and the essentials were written by an AI model, and can be wrong. Your airline’s briefing comes first.'
              : `There is no written guide to ${cityOf(iata)} yet. The essentials were written by an AI model, and can be wrong.`
          }
        />
        <GuideRefresh fetchedAt={fetchedAt} />
      </Section>
      <AutosaveField
        multiline
        label="Your notes"
        placeholder="Saved as you type, for every visit"
        saved={destination?.notes ?? ''}
        onSave={(notes) => saveDestination(database, iata, { notes })}
      />
    </>
  );
}
