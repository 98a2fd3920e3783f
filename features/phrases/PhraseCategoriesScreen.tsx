import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Card, Column, HeroCard, IconTile, Notice, Row, Screen, SearchField, Tag, Text } from '@/components/ui';
import { ProLock, useIsPro } from '@/features/pro';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import { attempt } from '@/stores/feedback';
import { needsPro, PHRASE_CATEGORIES } from './categories';
import { answersTo } from './languages';
import { PhraseList } from './PhraseList';
import { rememberLanguage } from './store';
import { Translation } from './Translation';
import { voiceFor } from './voices';
import { WithLanguage, type Pack } from './WithLanguage';

/** Asking also wakes the speech engine, so that the first phrase starts sooner. */
function VoiceTag({ tag }: { tag: string }) {
  const { speech } = useServices();
  const [hasVoice, setHasVoice] = useState<boolean>();
  useForeground(() => void speech.voices().then((voices) => setHasVoice(Boolean(voiceFor(tag, voices)))));
  if (hasVoice) return <Tag tone="lime" icon="volume" label="Voice found" />;
  return <Tag label={hasVoice === undefined ? 'Looking for a voice' : 'No voice · text only'} />;
}

function Categories({ language, phrases }: Pack) {
  return (
    <>
      <HeroCard>
        <Translation language={language} variant="foreignLarge" style={{ fontSize: 30 }}>
          {language.endonym}
        </Translation>
        <Row>
          <VoiceTag tag={language.tag} />
        </Row>
      </HeroCard>
      <Row wrap align="stretch">
        {PHRASE_CATEGORIES.map(({ id, title, icon }) => (
          <Card
            key={id}
            onPress={() => router.push(`/language/${language.tag}/${id}`)}
            style={{ flexBasis: '40%', flexGrow: 1 }}
          >
            <Row spread>
              <IconTile icon={icon} size={44} tone="good" />
              {needsPro(language.tag, id) && <ProLock />}
            </Row>
            <Column gap={0}>
              <Text variant="heading">{title}</Text>
              <Text variant="support" colour="soft">
                {counted(phrases.filter(({ category }) => category === id).length, 'phrase')}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
      <Notice text="The translations were written by an AI model and have not been checked by native speakers." />
    </>
  );
}

function LanguageHome({ language, phrases }: Pack) {
  const { database } = useServices();
  const isPro = useIsPro();
  const [query, setQuery] = useState('');
  useEffect(() => void attempt(() => rememberLanguage(database, language.tag, Date.now())), [database, language.tag]);
  const found =
    query.trim() &&
    phrases.filter(({ source, text, lang, category }) =>
      answersTo(isPro || !needsPro(lang, category) ? `${source} ${text}` : source, query),
    );
  return (
    <Screen
      title={language.name}
      scroll={!found}
      pinned={<SearchField label="Search phrases" value={query} onChangeText={setQuery} />}
    >
      {found ? (
        <PhraseList key={query} language={language} phrases={found} />
      ) : (
        <Categories language={language} phrases={phrases} />
      )}
    </Screen>
  );
}

export function PhraseCategoriesScreen() {
  return <WithLanguage>{(pack) => <LanguageHome {...pack} />}</WithLanguage>;
}
