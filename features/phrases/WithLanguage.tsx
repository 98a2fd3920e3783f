import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { languagesTagged, type PhraseLanguage } from './languages';
import { phrasesIn, type Phrase } from './packs';

export interface Pack {
  language: PhraseLanguage;
  phrases: Phrase[];
}

export function NotInPhrasebook() {
  return (
    <Screen title="Phrases">
      <Empty icon="language" title="That isn’t in the phrasebook" text="The link may be mistyped.">
        <Button label="Choose a language" onPress={() => router.dismissTo('/phrases')} />
      </Empty>
    </Screen>
  );
}

/** For a route under language/[tag]: gives the screen that language's phrases. */
export function WithLanguage({ children }: { children(pack: Pack): ReactNode }) {
  const [language] = languagesTagged([useLocalSearchParams<{ tag: string }>().tag]);
  return language ? children({ language, phrases: phrasesIn(language.tag) }) : <NotInPhrasebook />;
}
