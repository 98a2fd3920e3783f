import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Card, IconButton, ItemRow, ListCard, Screen, SearchField, Section, Text } from '@/components/ui';
import { ProLock } from '@/features/pro';
import { counted } from '@/lib/text';
import { LibraryNotice } from './LibraryNotice';
import { byCategory, isProManual, libraryCategory, type ManualDoc } from './manual';
import { Preparing } from './Preparing';
import { ManualResults } from './search/ManualResults';
import { LONGEST_QUERY, queryOf } from './search/terms';
import { useManuals } from './useManuals';

const openImport = () => router.push('/manual/import');

function Categories({ manuals }: { manuals: ManualDoc[] }) {
  return (
    <ListCard>
      {byCategory(manuals).map(([name, members]) => (
        <ItemRow
          key={name}
          icon={libraryCategory(name)?.icon ?? 'book-open'}
          title={name}
          detail={counted(members.length, 'document')}
          onPress={() => router.push({ pathname: '/manual/category', params: { name } })}
        >
          {members.every(isProManual) && <ProLock />}
        </ItemRow>
      ))}
    </ListCard>
  );
}

function Shelves({ manuals }: { manuals: ManualDoc[] }) {
  const own = manuals.filter(({ source }) => source === 'import');
  return (
    <>
      {own.length > 0 && (
        <Section label="Your manuals">
          <Categories manuals={own} />
        </Section>
      )}
      <Section label="Safety library">
        <Categories manuals={manuals.filter(({ source }) => source === 'library')} />
        <LibraryNotice />
      </Section>
      {own.length === 0 && (
        <Section label="Your manuals">
          <Card>
            <Text colour="soft">Add your airline’s manuals, and search them all at once with no signal.</Text>
            <Button small icon="file-upload-alt" label="Import manuals" onPress={openImport} />
          </Card>
        </Section>
      )}
    </>
  );
}

export function ManualsScreen() {
  const manuals = useManuals();
  const [typed, setTyped] = useState('');
  const query = queryOf(typed);
  return (
    <Screen
      kind="tab"
      title="Manuals"
      scroll={!query}
      actions={<IconButton icon="plus" label="Add manuals" onPress={openImport} />}
      pinned={<SearchField label="Search manuals" maxLength={LONGEST_QUERY} value={typed} onChangeText={setTyped} />}
    >
      {!manuals ? <Preparing /> : query ? <ManualResults query={query} /> : <Shelves manuals={manuals} />}
    </Screen>
  );
}
