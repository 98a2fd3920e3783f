import { Column, Problem, Text } from '@/components/ui';
import { NEEDS_CONNECTION } from '@/services/api';

/** Opens a screen that needs the server: what it is for, and whether it can work now. */
export function Pitch({ title, text, connected }: { title: string; text: string; connected: boolean }) {
  return (
    <>
      <Column>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text colour="soft">{text}</Text>
      </Column>
      {!connected && <Problem title={NEEDS_CONNECTION} text="You can go on as soon as the server can be reached." />}
    </>
  );
}
