import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import { Column, IconButton, Row, Screen, Text } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { GUTTER, PaletteContext, PALETTES, WIDEST } from '@/theme';
import { needsPro } from './categories';
import type { Phrase } from './packs';
import { placardSize } from './placardSize';
import { SpeakerButton, SpeakerNote } from './SpeakerControls';
import { Translation } from './Translation';
import { useSpeaker } from './useSpeaker';
import { NotInPhrasebook, WithLanguage, type Pack } from './WithLanguage';

/** The share of the screen's height that the bars and the English leave for the translation. */
const TEXT_SHARE = 0.5;

function Placard({ language, phrases, phrase }: Pack & { phrase: Phrase }) {
  const speaker = useSpeaker(language);
  const { width, height } = useWindowDimensions();
  const index = phrases.indexOf(phrase);
  const fontSize = placardSize(phrase.text, Math.min(width, WIDEST) - 2 * GUTTER, height * TEXT_SHARE);
  const stepTo = (other: Phrase | undefined) => ({
    disabled: !other,
    onPress() {
      speaker.stop();
      router.setParams({ id: other?.id });
    },
  });
  return (
    <PaletteContext value={PALETTES.dark}>
      <StatusBar style="light" />
      <Screen
        title={language.name}
        subtitle={`${index + 1} of ${phrases.length}`}
        footer={
          <>
            <SpeakerNote speaker={speaker} phrase={phrase} />
            <Row gap={32} style={{ justifyContent: 'center' }}>
              <IconButton icon="angle-left-b" label="Previous phrase" {...stepTo(phrases[index - 1])} />
              <SpeakerButton speaker={speaker} phrase={phrase} size={72} />
              <IconButton icon="angle-right-b" label="Next phrase" {...stepTo(phrases[index + 1])} />
            </Row>
          </>
        }
      >
        <Column gap={24} style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Translation centred language={language} variant="foreignLarge" allowFontScaling={false} style={{ fontSize }}>
            {phrase.text}
          </Translation>
          <Text centred variant="strong" colour="accent">
            {phrase.source}
          </Text>
        </Column>
      </Screen>
    </PaletteContext>
  );
}

/** One phrase as large as it fits, to hold up to a passenger. It is dark, so that it does not dazzle a night cabin. */
export function ShowPhraseScreen() {
  const { id } = useLocalSearchParams();
  return (
    <WithLanguage>
      {({ language, phrases }) => {
        const phrase = phrases.find((one) => one.id === id);
        if (!phrase) return <NotInPhrasebook />;
        const neighbours = phrases.filter(({ category }) => category === phrase.category);
        const screen = <Placard language={language} phrases={neighbours} phrase={phrase} />;
        return needsPro(language.tag, phrase.category) ? <ProOnly>{screen}</ProOnly> : screen;
      }}
    </WithLanguage>
  );
}
