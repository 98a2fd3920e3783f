import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button, Column, Icon, Row, Tap, Text, useListPadding } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { dotted } from '@/lib/text';
import { attempt } from '@/stores/feedback';
import { RADIUS, TARGET, usePalette } from '@/theme';
import { LineHeading, spokenLine } from './LineCard';
import type { Choice } from './planStore';

/** Rows that can be dragged cannot be recycled, so a long bid is drawn a part at a time. */
const ROWS_AT_A_TIME = 50;
const MOVES = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

interface RankActions {
  onMove(choice: Choice, rank: number): Promise<unknown>;
  onOpen(choice: Choice): void;
}

function RankedRow({ choice, count, onMove, onOpen }: RankActions & { choice: Choice; count: number }) {
  const { line, rank, note } = choice;
  async function step(by: number) {
    const to = Math.min(count, Math.max(1, rank + by));
    await onMove(choice, to);
    AccessibilityInfo.announceForAccessibility(`Line ${line.lineNo} is choice ${to}`);
  }
  return (
    <Row gap={0} align="stretch" style={{ backgroundColor: usePalette().card, borderRadius: RADIUS.card }}>
      <Tap
        aria-label={dotted(`Choice ${rank}`, spokenLine(line), note)}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) => attempt(() => step(nativeEvent.actionName === 'up' ? -1 : 1))}
        onPress={() => onOpen(choice)}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 12 }}
      >
        <Text variant="figure" colour="accent" centred style={{ minWidth: TARGET, paddingHorizontal: 6 }}>
          {rank}
        </Text>
        <Column grow gap={2}>
          <LineHeading line={line} />
          {note ? (
            <Text variant="support" colour="soft" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </Column>
      </Tap>
      <Sortable.Handle>
        <Column grow align="center" testID={`drag-${line.lineNo}`} style={{ width: TARGET, justifyContent: 'center' }}>
          <Icon name="draggabledots" colour="soft" />
        </Column>
      </Sortable.Handle>
    </Row>
  );
}

/** The bid in order, each row with a handle to drag it by. The children stand above it. */
export function RankedList({ bid, children, ...actions }: RankActions & { bid: Choice[]; children: ReactNode }) {
  const { haptic } = useServices();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [drawn, setDrawn] = useState(ROWS_AT_A_TIME);
  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={[useListPadding(), { gap: 10 }]}>
      {children}
      <Sortable.Grid
        customHandle
        data={bid.slice(0, drawn)}
        keyExtractor={({ line }) => line.id}
        renderItem={({ item }) => <RankedRow choice={item} count={bid.length} {...actions} />}
        rowGap={8}
        scrollableRef={scroller}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptic('select')}
        onDragEnd={({ fromIndex, toIndex }) => {
          const dragged = bid[fromIndex];
          if (dragged && fromIndex !== toIndex) void attempt(() => actions.onMove(dragged, toIndex + 1));
        }}
      />
      {bid.length > drawn && (
        <Button
          kind="outline"
          label={`Show choices ${drawn + 1} – ${Math.min(bid.length, drawn + ROWS_AT_A_TIME)}`}
          onPress={() => setDrawn(drawn + ROWS_AT_A_TIME)}
        />
      )}
    </Animated.ScrollView>
  );
}
