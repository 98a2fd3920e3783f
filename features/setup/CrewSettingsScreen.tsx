import { Button, goBack, Screen } from '@/components/ui';
import { applyReportOffset } from '@/services/duties';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';
import { showToast } from '@/stores/feedback';
import { saveSettings } from '@/stores/settings';
import { CrewFields, useCrewForm } from './crewForm';

async function saveCrewSettings({ database, storage }: Services, values: Pick<Settings, 'reportOffsetMin'>) {
  await saveSettings(storage, values);
  await applyReportOffset(database, values.reportOffsetMin, Date.now());
}

export function CrewSettingsScreen() {
  const services = useServices();
  const { control, handleSubmit, formState } = useCrewForm();
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(async (values) => {
    await saveCrewSettings(services, values);
    showToast('Settings saved');
    allowLeaving();
    goBack();
  });
  return (
    <Screen title="Base and times" footer={<Button label="Save settings" onPress={save} />}>
      <CrewFields control={control} />
    </Screen>
  );
}
