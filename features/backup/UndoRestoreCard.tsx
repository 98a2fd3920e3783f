import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { ask, showToast } from '@/stores/feedback';
import { stampNow } from './stamp';
import { deleteReplacedData, undoRestore } from './store';

const WORDS = {
  restored: { title: 'Restored', event: 'restore', action: 'Undo restore', result: 'Restore undone' },
  undone: { title: 'Restore undone', event: 'undo', action: 'Redo restore', result: 'Backup restored' },
};

/** The way back from a restore, which stays until the next one or until the user deletes it. */
export function UndoRestoreCard({ age, undone }: { age: string; undone: boolean }) {
  const services = useServices();
  const { title, event, action, result } = WORDS[undone ? 'undone' : 'restored'];

  async function swap() {
    const message = `Your data and reminders go back to how they were before the ${event}. What you have now is set aside, so you can switch back.`;
    if (!(await ask({ title: `${action}?`, message, confirmLabel: action }))) return;
    await undoRestore(services, stampNow());
    showToast(result);
  }

  async function deleteCopy() {
    const message = `The data from before the ${event} is deleted for good. What you see in the app now stays.`;
    if (await ask({ title: 'Delete the copy?', message, confirmLabel: 'Delete copy', destructive: true }))
      await deleteReplacedData(services.database);
  }

  return (
    <Card>
      <Column gap={2}>
        <Text variant="heading">
          {title} {age}
        </Text>
        <Text variant="support" colour="soft">
          A copy of your data from before the {event} is kept on this phone.
        </Text>
      </Column>
      <Row wrap gap={0}>
        <Button small kind="solid" label={action} onPress={swap} />
        <Button small kind="quietDestroy" label="Delete copy" onPress={deleteCopy} />
      </Row>
    </Card>
  );
}
