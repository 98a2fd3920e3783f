import { FlashList } from '@shopify/flash-list';
import {
  Column,
  Empty,
  Icon,
  IconButton,
  Meter,
  Notice,
  Screen,
  Tag,
  Tap,
  Text,
  useListPadding,
} from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/feedback';
import { RADIUS, usePalette } from '@/theme';
import { saveTicks, type Bidding, type Choice } from './planStore';
import { WithBidding } from './WithBidding';
import { SUBMITS_NOTHING } from './wording';

function TickRow({ choice: { line, rank, ticked }, isNext }: { choice: Choice; isNext: boolean }) {
  const { database } = useServices();
  const { wash, card } = usePalette();
  return (
    <Tap
      role="checkbox"
      aria-checked={ticked}
      aria-label={`Choice ${rank}: line ${line.lineNo}`}
      feel="select"
      onPress={() => saveTicks(database, [line.id], !ticked)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 16,
        marginBottom: 8,
        borderRadius: RADIUS.card,
        backgroundColor: ticked ? wash : card,
      }}
    >
      <Text variant="mono" colour="soft" style={{ minWidth: 28 }}>
        {rank}
      </Text>
      <Text variant="code" colour={ticked ? 'onWash' : 'ink'} grow>
        {line.lineNo}
      </Text>
      {isNext && <Tag tone="lime" label="Next" />}
      {ticked && <Icon name="check" colour="onWash" />}
    </Tap>
  );
}

/** Keeps the user's place while they type the bid into the airline's system. */
function TickOff({ bid }: Bidding) {
  const { database } = useServices();
  const done = bid.filter(({ ticked }) => ticked).map(({ line }) => line.id);
  const next = bid.find(({ ticked }) => !ticked);

  async function startAgain() {
    await saveTicks(database, done, false);
    showToast('Ticks cleared', () => saveTicks(database, done, true));
  }

  return (
    <Screen
      scroll={false}
      title="Tick off"
      subtitle={`${done.length} of ${bid.length} entered`}
      actions={<IconButton icon="sync" label="Clear ticks" disabled={done.length === 0} onPress={startAgain} />}
      pinned={<Meter label="Lines entered" share={done.length / (bid.length || 1)} />}
    >
      <FlashList
        data={bid}
        contentContainerStyle={useListPadding()}
        ListHeaderComponent={
          <Column style={{ paddingBottom: 10 }}>
            <Notice title="Tap each number as you type it in" text={SUBMITS_NOTHING} />
          </Column>
        }
        ListEmptyComponent={
          <Empty icon="star" title="No lines starred" text="Star some lines first, and they appear here in order." />
        }
        renderItem={({ item }) => <TickRow choice={item} isNext={item === next} />}
      />
    </Screen>
  );
}

export const TickOffScreen = () => <WithBidding title="Tick off" screen={TickOff} />;
