import { Button, Card, Divider, Fact, Notice, Row, Sheet, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { showTime } from '@/lib/duty';
import { dayText } from '@/lib/time';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { stampNow } from './stamp';
import { restoreBackup, type RestorePlan } from './store';
import { compareCounts } from './summary';

const CELL = { minWidth: 54, textAlign: 'right' } as const;

function Comparison({ label, before, after }: { label: string; before: string | number; after: string | number }) {
  return (
    <Row accessible role="group" aria-label={`${label}: ${before} now, ${after} in the backup`} gap={4}>
      <Text variant="compact" grow>
        {label}
      </Text>
      <Text variant="mono" colour="soft" style={CELL}>
        {before}
      </Text>
      <Text variant="heading" style={CELL}>
        {after}
      </Text>
    </Row>
  );
}

/** What a backup holds, beside what it would replace. */
export function RestoreSheet({ plan, onClose }: { plan: RestorePlan; onClose(): void }) {
  const services = useServices();
  const baseIata = useSettings((settings) => settings.baseIata);
  const { backup, fileName, before, after } = plan;
  const made = showTime(Date.parse(backup.exportedAt), null, backup.settings);

  async function restore() {
    await restoreBackup(services, backup, stampNow());
    services.haptic('success');
    onClose();
    showToast('Backup restored');
  }

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={<Button label={baseIata ? 'Replace my data' : 'Restore backup'} onPress={restore} />}
    >
      {baseIata ? (
        <Notice
          tone="warning"
          text="It replaces all your data and settings on this phone. You can undo it afterwards."
        />
      ) : null}
      <Card gap={8}>
        <Text variant="strong">{fileName}</Text>
        <Fact label="Made" value={`${dayText(made.date, 'dated')}, ${made.clock} ${made.zoneLabel}`} />
        <Fact label="App version" value={backup.appVersion} />
      </Card>
      <Card gap={8}>
        <Row aria-hidden gap={4} style={{ justifyContent: 'flex-end' }}>
          {['Now', 'Backup'].map((heading) => (
            <Text key={heading} variant="label" colour="soft" style={CELL}>
              {heading}
            </Text>
          ))}
        </Row>
        <Divider />
        <Comparison label="Base" before={baseIata || 'None'} after={backup.settings.baseIata || 'None'} />
        {compareCounts(before, after).map((line) => (
          <Comparison key={line.label} {...line} />
        ))}
      </Card>
    </Sheet>
  );
}
