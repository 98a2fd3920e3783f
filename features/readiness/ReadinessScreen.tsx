import { useState } from 'react';
import { Button, Empty, ItemRow, ListCard, Notice, Screen, Section, Tag } from '@/components/ui';
import { RestRuleRow } from '@/features/limits';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { periodName } from '@/lib/duty';
import type { Settings } from '@/lib/settings';
import { counted, dotted } from '@/lib/text';
import { daysBetween, dayText, type Instant } from '@/lib/time';
import type { Reader } from '@/services/db';
import { useSettings } from '@/stores/settings';
import type { Checklist, OwnItem } from './checklist';
import { openChecklist, Progress } from './ChecklistRow';
import { DOCUMENT_KINDS, isDue, type CrewDocument } from './documents';
import { DocumentSheet, NEW_DOCUMENT, NEW_ITEM, OwnItemSheet } from './sheets';
import { loadDocuments, loadOwnItems, loadUpcoming } from './store';

function Upcoming({ checklists }: { checklists: Checklist[] }) {
  if (checklists.length === 0)
    return <Notice text="No duties ahead. Each one that you add or import gets a checklist." />;
  return (
    <ListCard>
      {checklists.map((checklist) => {
        const { period } = checklist;
        return (
          <ItemRow
            key={period.first.id}
            title={periodName(period)}
            detail={dayText(period.date, 'long')}
            onPress={() => openChecklist(period)}
          >
            <Progress checklist={checklist} />
          </ItemRow>
        );
      })}
    </ListCard>
  );
}

function Documents({ documents }: { documents: CrewDocument[] }) {
  const today = useToday();
  const [editing, setEditing] = useState<CrewDocument>();
  const add = () => setEditing(NEW_DOCUMENT);
  const timeLeft = ({ expiresOn }: CrewDocument) =>
    expiresOn < today ? 'Expired' : expiresOn === today ? 'Today' : counted(daysBetween(today, expiresOn), 'day');
  return (
    <Section label="Expiry dates">
      {documents.length === 0 ? (
        <Empty
          icon="postcard"
          title="No documents yet"
          text="Add the expiry dates of your passport, licence, medical, visas and recurrent training to be warned in time."
        >
          <Button label="Add a document" onPress={add} />
        </Empty>
      ) : (
        <ListCard>
          {documents.map((document) => (
            <ItemRow
              key={document.id}
              title={DOCUMENT_KINDS[document.kind].label}
              detail={dotted(document.name, dayText(document.expiresOn, 'dated'))}
              onPress={() => setEditing(document)}
            >
              {isDue(document, today) && <Tag tone="warning" label={timeLeft(document)} />}
            </ItemRow>
          ))}
          <Button kind="quiet" small icon="plus" label="Add a document" onPress={add} />
        </ListCard>
      )}
      {editing && <DocumentSheet start={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

function OwnItems({ items }: { items: OwnItem[] }) {
  const [editing, setEditing] = useState<OwnItem>();
  return (
    <Section label="On every checklist">
      <ListCard>
        <RestRuleRow />
        {items.map((item) => (
          <ItemRow
            key={item.id}
            icon="check"
            title={item.label}
            detail={item.required ? 'Needed to be Ready' : 'Optional'}
            onPress={() => setEditing(item)}
          />
        ))}
        <Button kind="quiet" small icon="plus" label="Add your own item" onPress={() => setEditing(NEW_ITEM)} />
      </ListCard>
      {editing && <OwnItemSheet start={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

const loadReadiness = (db: Reader, now: Instant, settings: Settings) =>
  Promise.all([loadUpcoming(db, now, settings), loadDocuments(db), loadOwnItems(db)]);

export function ReadinessScreen() {
  const [checklists, documents, items] = useLiveQuery(loadReadiness, useNow(), useSettings()) ?? [];
  return (
    <Screen title="Readiness">
      {checklists && (
        <Section label="Next checklists">
          <Upcoming checklists={checklists} />
        </Section>
      )}
      {documents && <Documents documents={documents} />}
      {items && <OwnItems items={items} />}
    </Screen>
  );
}
