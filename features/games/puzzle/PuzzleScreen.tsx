import { Stack } from 'expo-router';
import { Button, Column, Figures, IconButton, Row, Screen, Text, useListPadding } from '@/components/ui';
import { dotted } from '@/lib/text';
import { useGame, type Cue } from '../useGame';
import { Verdict } from '../Verdict';
import { PuzzleBoard } from './PuzzleBoard';
import {
  DIRECTIONS,
  GOAL,
  mergedTiles,
  phaseOf,
  playOn,
  PUZZLE_GAME,
  SIDE,
  swipe,
  takeBack,
  type Direction,
  type Puzzle,
} from './rules';

const TITLE = `Climb to ${GOAL}`;
const ENDINGS = { won: `You made ${GOAL}`, stuck: 'No moves left' };

function cueOf(puzzle: Puzzle): Cue {
  const phase = phaseOf(puzzle);
  if (phase !== 'playing')
    return { feel: phase === 'won' ? 'success' : 'warning', spoken: `${ENDINGS[phase]}. Score ${puzzle.score}.` };
  const made = mergedTiles(puzzle).map(({ value }) => `Made ${value}.`);
  const added = puzzle.tiles
    .slice(-1)
    .map(({ value, cell }) => `New ${value} in row ${Math.floor(cell / SIDE) + 1}, column ${(cell % SIDE) + 1}.`);
  return { feel: made.length > 0 ? 'press' : 'select', spoken: [...made, ...added].join(' ') };
}

export function PuzzleScreen() {
  const table = useGame(PUZZLE_GAME);
  const padding = useListPadding();
  if (!table) return <Screen title={TITLE} />;
  const { state, best, isRecord, play, restart } = table;
  const phase = phaseOf(state);
  const push = (direction: Direction) => play((puzzle) => swipe(puzzle, direction, Math.random), cueOf);
  const ending = phase !== 'playing' && (
    <>
      <Verdict
        title={ENDINGS[phase]}
        text={dotted(`${state.score} points`, isRecord && 'New best')}
        isTriumph={isRecord || phase === 'won'}
      />
      {phase === 'won' ? (
        <Button label="Keep climbing" onPress={() => play(playOn)} />
      ) : (
        <Button label="Play again" onPress={restart} />
      )}
    </>
  );
  return (
    <Screen title={TITLE} scroll={false} actions={<IconButton icon="redo" label="New game" onPress={restart} />}>
      {/* On iOS a swipe to the right would otherwise leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Column grow gap={12} style={padding}>
        <Figures
          figures={[
            { label: 'Score', value: state.score },
            { label: 'Best', value: best ?? '–' },
          ]}
        />
        <PuzzleBoard puzzle={state} onSwipe={push} cover={ending} />
        <Text variant="support" colour="soft" centred>
          Swipe or use the arrows. Equal tiles merge.
        </Text>
        <Row spread>
          <Row gap={8}>
            {DIRECTIONS.map((direction) => (
              <IconButton
                key={direction}
                icon={`arrow-${direction}`}
                label={`Slide ${direction}`}
                disabled={phase !== 'playing'}
                onPress={() => push(direction)}
              />
            ))}
          </Row>
          <IconButton
            icon="history"
            label="Undo move"
            disabled={!state.previous}
            onPress={() => play(takeBack, () => ({ spoken: 'Move undone.' }))}
          />
        </Row>
      </Column>
    </Screen>
  );
}
