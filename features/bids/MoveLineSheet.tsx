import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '@/components/forms';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { typedNumber } from '@/lib/typedNumber';
import { attempt } from '@/stores/feedback';
import { DayStrip } from './DayStrip';
import { showLine } from './LineCard';
import { LineNote } from './LineNote';
import type { StoredPackage } from './packageStore';
import { moving, type Choice } from './planStore';
import { useBid } from './useBid';

interface MoveLineSheetProps {
  choice: Choice;
  count: number;
  bidPackage: StoredPackage;
  onClose(): void;
}

/** Moves a line without dragging, and holds its note. */
export function MoveLineSheet({ choice: { line, rank, note }, count, bidPackage, onClose }: MoveLineSheetProps) {
  const { change, toggleStar } = useBid(bidPackage.id);
  const schema = z.object({ position: typedNumber(z.int(`Enter a position from 1 to ${count}.`).min(1).max(count)) });
  const { control, handleSubmit } = useForm({ defaultValues: { position: '' }, resolver: zodResolver(schema) });
  const moveTo = (position: number) => change(moving(line.id, position));
  const moveToTyped = handleSubmit(({ position }) => moveTo(position).then(onClose));

  function showDetail() {
    onClose();
    showLine(line.id);
  }

  return (
    <Sheet title={`Line ${line.lineNo}`} onClose={onClose}>
      <Text colour="soft" aria-live="polite">
        Choice {rank} of {count}
      </Text>
      <DayStrip days={line.days} from={bidPackage.periodStart} />
      <Row gap={8}>
        <Button small grow kind="outline" label="Move up" disabled={rank === 1} onPress={() => moveTo(rank - 1)} />
        <Button
          small
          grow
          kind="outline"
          label="Move down"
          disabled={rank === count}
          onPress={() => moveTo(rank + 1)}
        />
      </Row>
      <Row gap={8} align="flex-start">
        <FormText
          grow
          control={control}
          name="position"
          label="Move to position"
          placeholder={`1 – ${count}`}
          inputMode="numeric"
          onSubmitEditing={() => attempt(moveToTyped)}
        />
        <Button kind="solid" label="Move" onPress={moveToTyped} />
      </Row>
      <LineNote lineId={line.id} note={note} />
      <Row spread wrap gap={0}>
        <Button kind="quiet" label="See line" onPress={showDetail} />
        <Button kind="quietDestroy" label="Remove from bid" onPress={() => toggleStar(line, rank).then(onClose)} />
      </Row>
    </Sheet>
  );
}
