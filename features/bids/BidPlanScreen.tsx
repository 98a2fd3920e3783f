import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Empty, IconButton, Notice, Row, Screen } from '@/components/ui';
import { counted, dotted } from '@/lib/text';
import { monthText } from '@/lib/time';
import { ask, showToast } from '@/stores/feedback';
import { MoveLineSheet } from './MoveLineSheet';
import { showLine } from './LineCard';
import { adding, moving, type Bidding } from './planStore';
import { ShareBidSheet } from './ShareBidSheet';
import { useBid } from './useBid';
import { WithBidding } from './WithBidding';
import { SUBMITS_NOTHING } from './wording';

function Plan({ bidPackage, bid, withdrawn }: Bidding) {
  // The drag library is large, and no other screen needs it.
  const { RankedList }: typeof import('./RankedList') = require('./RankedList');
  const { change } = useBid(bidPackage.id);
  const [openId, setOpenId] = useState<string>();
  const [sharing, setSharing] = useState(false);
  const open = bid.find(({ line }) => line.id === openId);
  const started = bid.length > 0;

  async function clear() {
    const message = 'Every line loses its star and its rank. Your notes stay.';
    if (!(await ask({ title: 'Clear this bid?', message, confirmLabel: 'Clear bid', destructive: true }))) return;
    const before = await change(() => []);
    showToast('Bid cleared', () => change((since) => adding(since)(before)));
  }

  return (
    <Screen
      scroll={false}
      title="Bid plan"
      subtitle={dotted(monthText(bidPackage.month), counted(bid.length, 'line'))}
      actions={started && <IconButton icon="trash-alt" label="Clear bid" onPress={clear} />}
      footer={
        started && (
          <Row gap={8}>
            <Button grow kind="outline" label="Tick off" onPress={() => router.push('/bids/tick-off')} />
            <Button grow label="Share bid" onPress={() => setSharing(true)} />
          </Row>
        )
      }
    >
      <RankedList
        bid={bid}
        onMove={({ line }, rank) => change(moving(line.id, rank))}
        onOpen={({ line }) => setOpenId(line.id)}
      >
        {withdrawn.length > 0 && (
          <Notice
            tone="warning"
            title={`${counted(withdrawn.length, 'line')} withdrawn`}
            text="Not in the latest package, so left out of your bid."
          >
            {withdrawn.map(({ line }) => (
              <Button
                key={line.id}
                small
                kind="outline"
                label={`Line ${line.lineNo}`}
                onPress={() => showLine(line.id)}
              />
            ))}
          </Notice>
        )}
        {started ? (
          <Notice text={SUBMITS_NOTHING} />
        ) : (
          <Empty
            icon="star"
            title="No lines starred"
            text="Star the lines that you’d fly, best first. Then drag them into order here."
          >
            <Button label="Browse lines" onPress={() => router.dismissTo('/bids')} />
          </Empty>
        )}
      </RankedList>
      {open && (
        <MoveLineSheet choice={open} count={bid.length} bidPackage={bidPackage} onClose={() => setOpenId(undefined)} />
      )}
      {sharing && <ShareBidSheet bid={bid} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export const BidPlanScreen = () => <WithBidding title="Bid plan" screen={Plan} />;
