import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  goBack,
  IconTile,
  ItemRow,
  ListCard,
  Problem,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { failureText, showToast } from '@/stores/feedback';
import { counted } from '@/lib/text';
import type { Deck, Sides } from '../rules';
import { addCards } from '../store';
import { WithDeck } from '../WithDeck';
import { CardPreview, type CardDraft } from './CardPreview';
import { readTable, readTextFile } from './table';

/** Android's file providers give a CSV file any of these types. */
const FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

function CardImport({ deck }: { deck: Deck }) {
  const { database, files, haptic } = useServices();
  const today = useToday();
  const [pasted, setPasted] = useState('');
  const [{ draft, refusal }, setOutcome] = useState<{ draft?: CardDraft; refusal?: string }>({});
  const allowLeaving = useDiscardGuard(pasted !== '' || draft !== undefined);

  async function preview(source: string | Promise<string>) {
    try {
      const text = await source;
      setOutcome({ draft: { text, table: readTable(text) } });
    } catch (error) {
      haptic('error');
      setOutcome({ refusal: failureText(error) });
    }
  }

  async function chooseFile() {
    const [file] = await files.pick(FILE_TYPES);
    if (file) await preview(readTextFile(file));
  }

  async function importCards(cards: Sides[]) {
    showToast(`${counted(cards.length, 'card')} imported`, await addCards(database, deck.id, cards, today));
    allowLeaving();
    goBack();
  }

  if (draft) return <CardPreview deck={deck} draft={draft} onCancel={() => setOutcome({})} onImport={importCards} />;
  return (
    <Screen
      title="Import cards"
      subtitle={deck.name}
      footer={pasted !== '' && <Button label="Preview cards" onPress={() => preview(pasted)} />}
    >
      <Column>
        {refusal ? <Problem title="Nothing was imported" text={refusal} /> : null}
        <Card spoken="Choose a file" onPress={chooseFile}>
          <Row gap={14}>
            <IconTile icon="file-upload-alt" size={54} tone="lime" />
            <Column grow gap={0}>
              <Text variant="heading">Choose a file</Text>
              <Text variant="support" colour="soft">
                CSV or tab-separated text, up to 10,000 cards
              </Text>
            </Column>
          </Row>
        </Card>
        <TextField
          multiline
          numberOfLines={5}
          label="Or paste cards"
          placeholder="One card a line: front, back"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
        />
      </Column>
      <Section label="Getting your cards out">
        <ListCard>
          <ItemRow title="A spreadsheet" detail="Fronts in one column, backs in the next. Save as CSV UTF-8." />
          <ItemRow title="Anki" detail="Export the deck as Notes in Plain Text." />
          <ItemRow title="Quizlet" detail="Export the set, copy the text and paste it above." />
        </ListCard>
      </Section>
    </Screen>
  );
}

export function CardImportScreen() {
  return <WithDeck>{(deck) => <CardImport deck={deck} />}</WithDeck>;
}
