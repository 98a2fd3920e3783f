import { useEffect, useEffectEvent, useState } from 'react';
import { Entrance } from '@/components/motion/Entrance';
import { Button, Column, Figures, HeroCard, IconButton, Row, Screen, Segments } from '@/components/ui';
import { useReadOnce } from '@/hooks/useReadOnce';
import { dotted } from '@/lib/text';
import { lastPlayed } from '../store';
import { useGame, type Cue, type Table } from '../useGame';
import { Verdict } from '../Verdict';
import { MemoryCard } from './MemoryCard';
import {
  hideMismatch,
  isCleared,
  MEMORY_GAMES,
  PICTURES,
  turnCard,
  type Memory,
  type MemoryGame,
  type Picture,
} from './rules';

const TITLE = 'Memory match';
const MISMATCH_MS = 1100;
const SIZE_OPTIONS = MEMORY_GAMES.map((game) => ({ value: game, label: game.label }));

function cueOf(memory: Memory, picture: Picture): Cue {
  const name = PICTURES[picture];
  if (memory.turned.length > 0) return { spoken: memory.turned.length === 1 ? name : `${name}. No match.` };
  return {
    feel: 'success',
    spoken: `${name}. ${isCleared(memory) ? `All matched in ${memory.moves} moves.` : 'A match.'}`,
  };
}

function Spread({ table: { state, play }, columns }: { table: Table<Memory>; columns: number }) {
  const { cards, turned, found } = state;
  const turnBack = useEffectEvent(() => play(hideMismatch));
  useEffect(() => {
    if (turned.length < 2) return;
    const timer = setTimeout(turnBack, MISMATCH_MS);
    return () => clearTimeout(timer);
  }, [turned]);

  return Array.from({ length: cards.length / columns }, (_, row) => (
    <Entrance key={row} kind="rise" delay={row * 40} style={{ flexGrow: 1 }}>
      <Row gap={8} align="stretch" style={{ flexGrow: 1 }}>
        {cards.slice(row * columns, (row + 1) * columns).map((picture, column) => {
          const place = row * columns + column;
          return (
            <MemoryCard
              key={place}
              picture={picture}
              where={`Row ${row + 1}, column ${column + 1}`}
              isTurned={turned.includes(place)}
              isFound={found.includes(picture)}
              iconSize={160 / columns}
              onPress={() =>
                play(
                  (memory) => turnCard(memory, place),
                  (memory) => cueOf(memory, picture),
                )
              }
            />
          );
        })}
      </Row>
    </Entrance>
  ));
}

function MemoryTable({ game, onResize }: { game: MemoryGame; onResize(game: MemoryGame): void }) {
  const table = useGame(game);
  const sizes = <Segments label="Board size" options={SIZE_OPTIONS} value={game} onChange={onResize} />;
  if (!table) return <Screen title={TITLE} pinned={sizes} />;
  const { state, best, isRecord, restart } = table;
  return (
    <Screen title={TITLE} pinned={sizes} actions={<IconButton icon="redo" label="New game" onPress={restart} />}>
      <Column gap={12} style={{ flexGrow: 1 }}>
        <Figures
          figures={[
            { label: 'Moves', value: state.moves },
            { label: 'Pairs', value: `${state.found.length} of ${state.cards.length / 2}` },
            { label: 'Best', value: best ?? '–' },
          ]}
        />
        {/* A new deal gets new cards, or they would show their pictures while turning face down. */}
        <Column key={state.cards.join()} gap={8} style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Spread table={table} columns={game.columns} />
          {isCleared(state) && (
            <Entrance kind="rise" delay={300} style={{ position: 'absolute', left: 20, right: 20 }}>
              <HeroCard gap={16}>
                <Verdict
                  title="All matched"
                  text={dotted(`${state.moves} moves`, isRecord && 'New best')}
                  isTriumph={isRecord}
                />
                <Button label="Play again" onPress={restart} />
              </HeroCard>
            </Entrance>
          )}
        </Column>
      </Column>
    </Screen>
  );
}

/** Each size keeps its own game and best score. */
export function MemoryScreen() {
  const resumed = useReadOnce((db) => lastPlayed(db, MEMORY_GAMES));
  const [chosen, setChosen] = useState<MemoryGame>();
  const game = chosen ?? resumed;
  return game ? <MemoryTable key={game.id} game={game} onResize={setChosen} /> : <Screen title={TITLE} />;
}
