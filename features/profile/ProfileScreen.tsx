import { router } from 'expo-router';
import { Card, Divider, Fact, ItemRow, ListCard, Screen, Section, Segments } from '@/components/ui';
import { BackupRow } from '@/features/backup';
import { RestRuleRow } from '@/features/limits';
import { ProSection } from '@/features/pro';
import { useServices } from '@/hooks/useServices';
import { findAirport } from '@/lib/airports';
import { dotted } from '@/lib/text';
import { saveSettings, useSettings } from '@/stores/settings';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ProfileScreen() {
  const { storage } = useServices();
  const { baseIata, tz, reportOffsetMin, appearance } = useSettings();
  return (
    <Screen kind="tab" title="Profile">
      <Card style={{ paddingVertical: 4 }}>
        <ItemRow
          icon="map-marker"
          title="Base and times"
          detail={dotted(baseIata, findAirport(baseIata)?.name)}
          onPress={() => router.push('/profile/base')}
        />
        <Divider />
        <Fact label="Time zone" value={tz === 'utc' ? 'UTC' : 'Local at each airport'} />
        <Fact label="Report offset" value={`${reportOffsetMin} min`} />
        <Divider />
        <RestRuleRow />
      </Card>
      <ProSection />
      <Section label="Your data">
        <ListCard>
          <ItemRow
            icon="lock"
            title="Security"
            detail="PIN and face recognition"
            onPress={() => router.push('/profile/security')}
          />
          <BackupRow />
          <ItemRow
            icon="shield-check"
            title="Privacy"
            detail="What stays on this phone"
            onPress={() => router.push('/profile/privacy')}
          />
        </ListCard>
      </Section>
      <Section label="Appearance">
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(chosen) => saveSettings(storage, { appearance: chosen })}
        />
      </Section>
      <Section label="App">
        <ListCard>
          <ItemRow
            icon="file-alt"
            title="Roster answers"
            detail="Duty codes and airports that you explained"
            onPress={() => router.push('/profile/answers')}
          />
          <ItemRow
            icon="info-circle"
            title="About"
            detail="Version and credits"
            onPress={() => router.push('/profile/about')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ItemRow
          icon="trash-alt"
          colour="danger"
          title="Erase all data"
          onPress={() => router.push('/profile/erase')}
        />
      </ListCard>
    </Screen>
  );
}
