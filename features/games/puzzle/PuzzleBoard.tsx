import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Entrance } from '@/components/motion/Entrance';
import { Column, HeroCard, Row } from '@/components/ui';
import { PALETTES, RADIUS } from '@/theme';
import { PuzzleTile } from './PuzzleTile';
import { ROWS, SIDE, tileAt, type Direction, type Puzzle } from './rules';

const SEAM = 8;
const RIM = 10;
const SWIPE_LENGTH = 16;

/** Moves as soon as the finger has gone far enough, and once for each touch. */
function useSwipe(onSwipe: (direction: Direction) => void) {
  const isSpent = useSharedValue(false);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(6)
    .onBegin(() => isSpent.set(false))
    .onUpdate(({ translationX: x, translationY: y }) => {
      if (isSpent.get() || Math.hypot(x, y) < SWIPE_LENGTH) return;
      isSpent.set(true);
      if (Math.abs(x) > Math.abs(y)) onSwipe(x > 0 ? 'right' : 'left');
      else onSwipe(y > 0 ? 'down' : 'up');
    });
}

interface PuzzleBoardProps {
  puzzle: Puzzle;
  onSwipe(direction: Direction): void;
  /** Covers the board when the game has stopped. */
  cover: ReactNode;
}

/** The largest square that fits. The space around it takes swipes too, and a screen reader hears it row by row. */
export function PuzzleBoard({ puzzle: { tiles, spent }, onSwipe, cover }: PuzzleBoardProps) {
  const [width, setWidth] = useState(0);
  const pitch = (width - 2 * RIM + SEAM) / SIDE;
  const size = pitch - SEAM;
  return (
    <GestureDetector gesture={useSwipe(onSwipe).enabled(!cover)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, layout.height))}
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        {size > 0 && (
          <HeroCard style={{ position: 'absolute', padding: RIM, borderWidth: 0, overflow: 'hidden' }}>
            <Column role="group" aria-label="Board" gap={SEAM}>
              {ROWS.map((cells, row) => (
                <Row
                  key={row}
                  accessible
                  role="img"
                  aria-label={`Row ${row + 1}: ${cells.map((cell) => tileAt(tiles, cell)?.value ?? 'empty').join(', ')}`}
                  gap={SEAM}
                >
                  {cells.map((cell) => (
                    <View key={cell} style={[styles.cell, { width: size, height: size }]} />
                  ))}
                </Row>
              ))}
              {/* Oldest first, so that a merged tile covers the two that made it. */}
              {[...spent, ...tiles]
                .sort((a, b) => a.id - b.id)
                .map((tile) => (
                  <PuzzleTile key={tile.id} tile={tile} size={size} pitch={pitch} />
                ))}
            </Column>
            {cover ? (
              <Entrance kind="rise" delay={300} style={styles.cover}>
                <View style={[StyleSheet.absoluteFill, styles.veil]} />
                {cover}
              </Entrance>
            ) : null}
          </HeroCard>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: RADIUS.field, backgroundColor: PALETTES.dark.field, opacity: 0.6 },
  // Larger than the board, so that its edge stays out of sight as it rises.
  cover: { position: 'absolute', inset: -16, padding: 36, gap: 16, justifyContent: 'center' },
  veil: { backgroundColor: PALETTES.dark.card, opacity: 0.93 },
});
