import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReadOnce } from '@/hooks/useReadOnce';
import { useServices } from '@/hooks/useServices';
import type { Feel } from '@/services';
import { ask, attempt } from '@/stores/feedback';
import { standingAfter, type Game, type Standing } from './game';
import { loadStanding, saveStanding } from './store';

/** What a move feels like, and what a screen reader says about it. */
export interface Cue {
  feel?: Feel;
  spoken: string;
}

export interface Table<State> extends Standing<State> {
  /** Shows the move at once and saves it. A rule refuses a move by returning the state that it was given. */
  play(rule: (state: State) => State, cueOf?: (state: State) => Cue): void;
  restart(): Promise<void>;
}

/** A game that is saved after every move. Undefined until it has loaded. */
export function useGame<State>(game: Game<State>): Table<State> | undefined {
  const { database, haptic } = useServices();
  const loaded = useReadOnce((db) => loadStanding(db, game, Math.random));
  const [shown, setShown] = useState<Standing<State>>();
  // A second move can arrive before the first has rendered.
  const newest = useRef<Standing<State>>(undefined);
  if (!loaded) return undefined;

  function keep(standing: Standing<State>) {
    setShown((newest.current = standing));
    void attempt(() => saveStanding(database, game, standing, Date.now()));
  }

  return {
    ...(shown ?? loaded),
    play(rule, cueOf) {
      const before = newest.current ?? loaded;
      const state = rule(before.state);
      if (state === before.state) return;
      keep(standingAfter(game, before, state));
      const cue = cueOf?.(state);
      if (cue?.feel) haptic(cue.feel);
      if (cue) AccessibilityInfo.announceForAccessibility(cue.spoken);
    },
    async restart() {
      const { state, best } = newest.current ?? loaded;
      const question = {
        title: 'Start again?',
        message: 'This game ends here. Your best score stays.',
        confirmLabel: 'Start again',
        cancelLabel: 'Keep playing',
      };
      if (!game.isUnderWay(state) || (await ask(question)))
        keep({ state: game.start(Math.random), best, isRecord: false });
    },
  };
}
