import { Stack } from 'expo-router';
import { Button, Column, Figures, IconButton, Row, Screen, Text, useListPadding } from '@/components/ui';
import { dotted } from '@/lib/text';
import { FlightPath } from '../FlightPath';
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
/** On iOS a swipe to the right would otherwise leave the screen. */
const NO_SWIPE_BACK = { gestureEnabled: false };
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
  const highest = Math.max(...state.tiles.map(({ value }) => value));
  const goal = state.playsOn ? Math.max(GOAL, highest * 2) : GOAL;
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
      <Stack.Screen options={NO_SWIPE_BACK} />
      <Column grow gap={12} style={padding}>
        <Figures
          figures={[
            { label: 'Score', value: state.score },
            { label: 'Best', value: best ?? '–' },
          ]}
        />
        <FlightPath
          from={`Highest ${highest}`}
          to={`Goal ${goal}`}
          share={Math.log(highest / 2) / Math.log(goal / 2)}
        />
        <PuzzleBoard puzzle={state} onSwipe={push} cover={ending} />
        <Text variant="support" colour="soft" centred>
          Swipe or use the arrows. Equal tiles merge.
        </Text>
        <Row spread wrap gap={6}>
          <Row gap={6}>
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
          <Button
            small
            kind="outline"
            label="Undo"
            disabled={!state.previous}
            onPress={() => play(takeBack, () => ({ spoken: 'Move undone.' }))}
          />
        </Row>
      </Column>
    </Screen>
  );
}
