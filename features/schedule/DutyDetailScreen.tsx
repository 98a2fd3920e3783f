import { router } from 'expo-router';
import { useState } from 'react';
import { AutosaveField } from '@/components/forms';
import {
  Button,
  Column,
  Divider,
  Fact,
  goBack,
  HeroCard,
  IconButton,
  ItemRow,
  ListCard,
  Row,
  Screen,
  Section,
  Tag,
  Text,
} from '@/components/ui';
import { WithPeriod } from '@/features/duties';
import { LayoverLink } from '@/features/layovers';
import { FindingNotices, loadFindings } from '@/features/limits';
import { ChecklistRow } from '@/features/readiness';
import { ReportReminders } from '@/features/reminders';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import {
  DUTY_TYPE_NAMES,
  dutyName,
  fullTimeText,
  isOnCall,
  isSector,
  periodName,
  showTime,
  type DutyPeriod,
} from '@/lib/duty';
import { distinct } from '@/lib/lists';
import { counted } from '@/lib/text';
import { dayText, lengthText, type Instant } from '@/lib/time';
import { deletePeriods, saveNotes } from '@/services/duties';
import { layoverReachedBy } from '@/services/layovers';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { SectorCard } from './SectorCard';

function Summary({ period }: { period: DutyPeriod }) {
  const settings = useSettings();
  const { first, last, duties, reportAt } = period;
  const [startLabel, endLabel] = isSector(first) ? ['Report', 'Release'] : ['Start', 'End'];
  const time = (at: Instant, iata: string | null) => fullTimeText(showTime(at, iata, settings));
  return (
    <HeroCard>
      <Row wrap gap={6}>
        {distinct(duties.map(({ type }) => type)).map((type) => (
          <Tag key={type} tone="lime" label={DUTY_TYPE_NAMES[type]} />
        ))}
        {first.code && first.code.toLowerCase() !== first.type ? <Tag label={first.code} /> : null}
        <Tag
          label={
            first.source === 'manual'
              ? 'Added by you'
              : duties.some(({ edited }) => edited)
                ? 'Roster, edited'
                : 'From roster'
          }
        />
      </Row>
      <Text variant="title">{periodName(period)}</Text>
      <Divider />
      {reportAt ? (
        <Fact label={startLabel} value={time(reportAt, first.depIata)} />
      ) : (
        <Fact label="All day" value={dayText(period.date, 'full')} />
      )}
      {last.releaseAt && <Fact label={endLabel} value={time(last.releaseAt, last.arrIata ?? last.depIata)} />}
      {reportAt && last.releaseAt && <Fact label="Duty time" value={lengthText(last.releaseAt - reportAt)} />}
      {first.reportEstimated && (
        <Text variant="support" colour="onAmber">
          This report time is estimated from your report offset. Edit the duty to enter the real one.
        </Text>
      )}
    </HeroCard>
  );
}

function Preparation({ period }: { period: DutyPeriod }) {
  const { first, date } = period;
  const findings = useLiveQuery(loadFindings, { from: date, to: date }, useSettings());
  return (
    <Column>
      <FindingNotices findings={findings?.get(first.id)} />
      <ListCard>
        <ChecklistRow period={period} warnOf="documents" />
        {isSector(first) && (
          <ItemRow icon="postcard" title="Briefing notes" onPress={() => router.push(`/duty/${first.id}/briefing`)} />
        )}
      </ListCard>
    </Column>
  );
}

function Notes({ period: { first, duties } }: { period: DutyPeriod }) {
  const { database } = useServices();
  // Chosen once, so that a field does not vanish as its last letter is deleted.
  const [notedIds] = useState(() => duties.filter(({ notes }) => notes).map(({ id }) => id));
  const noted = duties.filter(({ id }) => notedIds.includes(id));
  return (noted.length > 0 ? noted : [first]).map((duty) => (
    <AutosaveField
      key={duty.id}
      multiline
      label={noted.length > 1 ? `Notes for ${dutyName(duty)}` : 'Notes'}
      placeholder="Saved as you type"
      saved={duty.notes}
      onSave={(notes) => saveNotes(database, duty.id, notes)}
    />
  ));
}

function DutyDetail({ period }: { period: DutyPeriod }) {
  const { database } = useServices();
  const baseIata = useSettings((settings) => settings.baseIata);
  const { first, duties, date } = period;
  const layover = useLiveQuery(layoverReachedBy, first.id, baseIata);

  async function remove() {
    const undo = await deletePeriods(database, [period]);
    goBack();
    showToast('Duty deleted', undo);
  }

  return (
    <Screen
      title={dayText(date, 'long')}
      actions={<IconButton icon="pen" label="Edit duty" onPress={() => router.push(`/duty/${first.id}/edit`)} />}
    >
      <Summary period={period} />
      {isOnCall(period) && (
        <Button icon="phone" label="Called out" onPress={() => router.push(`/duty/${first.id}/called-out`)} />
      )}
      {first.type !== 'off' && <Preparation period={period} />}
      {isSector(first) && (
        <Section label={counted(duties.length, 'sector')}>
          {duties.map((sector) => (
            <SectorCard key={sector.id} sector={sector} />
          ))}
        </Section>
      )}
      {layover && <LayoverLink layover={layover} />}
      <ReportReminders period={period} />
      <Column>
        <Notes period={period} />
        <Button kind="quietDestroy" icon="trash-alt" label="Delete duty" onPress={remove} />
      </Column>
    </Screen>
  );
}

export function DutyDetailScreen() {
  return <WithPeriod title="Duty">{(period) => <DutyDetail period={period} />}</WithPeriod>;
}
