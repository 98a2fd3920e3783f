import { useState } from 'react';
import { Button, Card, Notice, Segments, Sheet, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import type { Choice } from './planStore';
import { SUBMITS_NOTHING } from './wording';

const SEPARATORS = [
  { value: ' ', label: 'Spaces' },
  { value: ',', label: 'Commas' },
  { value: '\n', label: 'One a row' },
];

/** Shares the line numbers and nothing else, so that they can be pasted straight into a bidding system. */
export function ShareBidSheet({ bid, onClose }: { bid: Choice[]; onClose(): void }) {
  const { shareText } = useServices();
  const [separator, setSeparator] = useState(' ');
  const text = bid.map(({ line }) => line.lineNo).join(separator);
  return (
    <Sheet
      title="Share your bid"
      onClose={onClose}
      footer={
        <Button
          icon="share-alt"
          label={`Share ${counted(bid.length, 'line number')}`}
          onPress={() => {
            onClose();
            return shareText(text);
          }}
        />
      }
    >
      <Segments label="Between the numbers" options={SEPARATORS} value={separator} onChange={setSeparator} />
      <Card>
        <Text selectable variant="mono">
          {text}
        </Text>
      </Card>
      <Notice text={SUBMITS_NOTHING} />
    </Sheet>
  );
}
