import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { Card, Empty, Row, Tap, Text, useListPadding } from '@/components/ui';
import { ProLock, useIsPro } from '@/features/pro';
import { needsPro } from './categories';
import { SpeakerButton, SpeakerNote } from './SpeakerControls';
import { Translation } from './Translation';
import { useSpeaker } from './useSpeaker';
import type { Pack } from './WithLanguage';

export function PhraseList({ language, phrases }: Pack) {
  const speaker = useSpeaker(language);
  const isPro = useIsPro();
  return (
    <FlashList
      data={phrases}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useListPadding()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        phrases.length > 0 ? (
          <Text variant="support" colour="soft" centred style={{ paddingBottom: 10 }}>
            Tap a phrase to show it full screen.
          </Text>
        ) : null
      }
      ListEmptyComponent={<Empty icon="search" title="No phrase matches" text="Try one word, such as belt or pain." />}
      renderItem={({ item: phrase }) => {
        const locked = !isPro && needsPro(phrase.lang, phrase.category);
        return (
          <Card style={{ marginBottom: 8 }}>
            <Row gap={14}>
              <Tap
                accessibilityHint="Shows the phrase full screen"
                onPress={() => router.push(`/language/${phrase.lang}/phrase/${phrase.id}`)}
                style={{ flex: 1, gap: 4 }}
              >
                <Text variant="compact" colour="soft">
                  {phrase.source}
                </Text>
                {locked ? (
                  <Row gap={6}>
                    <ProLock />
                    <Text variant="strong">Translated with Pro</Text>
                  </Row>
                ) : (
                  <Translation language={language}>{phrase.text}</Translation>
                )}
              </Tap>
              {!locked && <SpeakerButton speaker={speaker} phrase={phrase} />}
            </Row>
            <SpeakerNote speaker={speaker} phrase={phrase} />
          </Card>
        );
      }}
    />
  );
}
