import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Screen, Tag, Text } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { dotted } from '@/lib/text';
import type { Reader } from '@/services/db';
import { RADIUS, usePalette } from '@/theme';
import type { Game } from './game';
import { CardBack, CardPicture } from './memory/MemoryCard';
import { MEMORY_GAMES } from './memory/rules';
import { TileFace } from './puzzle/PuzzleTile';
import { GOAL, PUZZLE_GAME } from './puzzle/rules';
import { airliners, LIVES, QUIZ_GAME } from './quiz/rules';
import { loadStanding } from './store';

const PIECE = 46;

async function loadShelf(db: Reader) {
  /** A game that comes in sizes has a best score for each. */
  async function glance<State>(sizes: readonly (Game<State> & { label?: string })[], unit: string) {
    const bests: string[] = [];
    let isUnderWay = false;
    for (const game of sizes) {
      const { state, best } = await loadStanding(db, game, Math.random);
      if (best !== null) bests.push(dotted(`Best ${best} ${unit}`, game.label));
      isUnderWay ||= game.isUnderWay(state);
    }
    return { isUnderWay, best: bests.join('\n') || 'No best score yet' };
  }
  return {
    memory: await glance(MEMORY_GAMES, 'moves'),
    quiz: await glance([QUIZ_GAME], 'right'),
    puzzle: await glance([PUZZLE_GAME], 'points'),
  };
}

function CodePiece({ code, isLit }: { code: string; isLit: boolean }) {
  const { lime, field } = usePalette();
  return (
    <View
      style={{ flex: 1, justifyContent: 'center', borderRadius: RADIUS.field, backgroundColor: isLit ? lime : field }}
    >
      <Text variant="mono" colour={isLit ? 'onLime' : 'ink'} allowFontScaling={false} centred>
        {code}
      </Text>
    </View>
  );
}

interface GameBoxProps {
  title: string;
  text: string;
  href: string;
  best: string;
  isUnderWay: boolean;
  /** Four of the game's own pieces, as its picture. */
  pieces: ReactNode[];
}

function GameBox({ title, text, href, best, isUnderWay, pieces }: GameBoxProps) {
  return (
    <Card onPress={() => router.push(href)} spoken={`${title}. ${text} ${dotted(best, isUnderWay && 'In progress')}`}>
      <Row gap={16}>
        <Row aria-hidden wrap gap={4} style={{ width: 2 * PIECE + 5 }}>
          {pieces.map((piece, index) => (
            <View key={index} style={{ width: PIECE, height: PIECE }}>
              {piece}
            </View>
          ))}
        </Row>
        <Column grow gap={4} align="flex-start">
          <Text variant="heading">{title}</Text>
          <Text variant="support" colour="soft">
            {text}
          </Text>
          <Text variant="compact" colour="accent">
            {best}
          </Text>
          {isUnderWay && <Tag tone="lime" label="In progress" />}
        </Column>
      </Row>
    </Card>
  );
}

export function GamesScreen() {
  const shelf = useLiveQuery(loadShelf);
  if (!shelf) return <Screen title="Games" />;
  return (
    <Screen title="Games">
      <Column>
        <GameBox
          title="Memory match"
          text="Find every pair in the fewest moves."
          href="/games/memory"
          pieces={[true, false, false, true].map((isUp, key) =>
            isUp ? <CardPicture key={key} picture="plane" isFound size={24} /> : <CardBack key={key} />,
          )}
          {...shelf.memory}
        />
        <GameBox
          title="Aircraft codes"
          text={`${airliners().length} types, ${LIVES} lives. How far can you get?`}
          href="/games/quiz"
          pieces={['32N', '77W', 'A35K', 'DH4'].map((code) => (
            <CodePiece key={code} code={code} isLit={code === '77W'} />
          ))}
          {...shelf.quiz}
        />
        <GameBox
          title={`Climb to ${GOAL}`}
          text="Slide the tiles and merge equal numbers."
          href="/games/puzzle"
          pieces={[2, 16, 32, 128].map((value) => (
            <TileFace key={value} value={value} size={PIECE} />
          ))}
          {...shelf.puzzle}
        />
      </Column>
      <Text variant="support" colour="soft" centred>
        Every move is saved, so you can answer the call bell.
      </Text>
    </Screen>
  );
}
