import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { needsPro, PHRASE_CATEGORIES } from './categories';
import { PhraseList } from './PhraseList';
import { NotInPhrasebook, WithLanguage } from './WithLanguage';

export function PhraseListScreen() {
  const params = useLocalSearchParams();
  const category = PHRASE_CATEGORIES.find(({ id }) => id === params.category);
  if (!category) return <NotInPhrasebook />;
  return (
    <WithLanguage>
      {({ language, phrases }) => {
        const screen = (
          <Screen title={category.title} subtitle={language.name} scroll={false}>
            <PhraseList language={language} phrases={phrases.filter((phrase) => phrase.category === category.id)} />
          </Screen>
        );
        return needsPro(language.tag, category.id) ? <ProOnly>{screen}</ProOnly> : screen;
      }}
    </WithLanguage>
  );
}
