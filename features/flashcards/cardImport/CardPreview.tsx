import { useMemo, useState } from 'react';
import {
  Button,
  Chips,
  Column,
  ItemRow,
  ListCard,
  Notice,
  OptionRow,
  Row,
  Screen,
  Section,
  Tag,
  Text,
} from '@/components/ui';
import { useReadOnce } from '@/hooks/useReadOnce';
import { counted } from '@/lib/text';
import { unseenCards, type Deck, type Sides } from '../rules';
import { listCards } from '../store';
import { readCards, type ColumnChoices } from './cards';
import { readTable, SEPARATORS, type CardTable } from './table';

const SHOWN_CARDS = 5;
const SHOWN_FLAGS = 20;

export interface CardDraft {
  text: string;
  table: CardTable;
}

function Rest({ count }: { count: number }) {
  return (
    count > 0 && (
      <Text variant="support" colour="soft" centred>
        and {count} more
      </Text>
    )
  );
}

interface CardPreviewProps {
  deck: Deck;
  draft: CardDraft;
  onCancel(): void;
  onImport(cards: Sides[]): Promise<void>;
}

export function CardPreview({ deck, draft, onCancel, onImport }: CardPreviewProps) {
  const existing = useReadOnce((db) => listCards(db, deck.id));
  const [table, setTable] = useState(draft.table);
  const [choices, setChoices] = useState<Partial<ColumnChoices>>({});
  const { cards, flagged, columns, hasHeadings, front, back } = useMemo(
    () => readCards(table, choices),
    [table, choices],
  );
  if (!existing) return <Screen title="Check the cards" onBack={onCancel} />;

  const fresh = unseenCards(cards, existing);
  const setSides = (newFront: number, newBack: number) =>
    setChoices(
      newFront === newBack
        ? { hasHeadings, front: back, back: front }
        : { hasHeadings, front: newFront, back: newBack },
    );

  function splitAt(separator: string) {
    setTable(readTable(draft.text, separator));
    setChoices({});
  }

  return (
    <Screen
      title="Check the cards"
      subtitle="Nothing is saved yet"
      onBack={onCancel}
      footer={
        <Button
          label={`Import ${counted(fresh.length, 'card')}`}
          disabled={fresh.length === 0}
          onPress={() => onImport(fresh)}
        />
      }
    >
      <Column>
        <Row wrap gap={6}>
          <Tag tone="lime" label={`${fresh.length} new`} />
          {cards.length > fresh.length && <Tag label={`${counted(cards.length - fresh.length, 'repeat')} left out`} />}
          {flagged.length > 0 && <Tag tone="warning" label={`${flagged.length} flagged`} />}
        </Row>
        {table.isAmbiguous && (
          <Notice
            tone="warning"
            text="More than one separator fits this text. If the cards look wrong, choose another below."
          />
        )}
        {cards.length === 0 && (
          <Notice
            tone="warning"
            text="No cards found. Each line needs a front and a back, with a tab, comma or semicolon between them."
          />
        )}
        {fresh.length > 0 && (
          <ListCard>
            {fresh.slice(0, SHOWN_CARDS).map((card, index) => (
              <ItemRow key={index} title={card.front} detail={card.back} />
            ))}
          </ListCard>
        )}
        <Rest count={fresh.length - SHOWN_CARDS} />
        <Button small kind="outline" icon="sync" label="Swap front and back" onPress={() => setSides(back, front)} />
        <OptionRow
          role="switch"
          title="The first row is headings"
          checked={hasHeadings}
          onPress={() => setChoices({ hasHeadings: !hasHeadings })}
        />
      </Column>
      {columns.length > 2 && (
        <>
          <Section label="Front column">
            <Chips label="Front column" options={columns} value={front} onChange={(column) => setSides(column, back)} />
          </Section>
          <Section label="Back column">
            <Chips label="Back column" options={columns} value={back} onChange={(column) => setSides(front, column)} />
          </Section>
        </>
      )}
      <Section label="Separator">
        <Chips label="Separator" options={SEPARATORS} value={table.separator} onChange={splitAt} />
      </Section>
      {flagged.length > 0 && (
        <Section label="Flagged · not imported">
          {flagged.slice(0, SHOWN_FLAGS).map(({ line, text, reason }) => (
            <Notice key={line} tone="warning" title={`Line ${line}: ${text.slice(0, 80)}`} text={reason} />
          ))}
          <Rest count={flagged.length - SHOWN_FLAGS} />
        </Section>
      )}
    </Screen>
  );
}
