import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card, Column, Empty, Icon, Row, Screen, SearchField, Text, useListPadding } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { dotted } from '@/lib/text';
import { allLanguages, findLanguages, type PhraseLanguage } from './languages';
import { flightLanguages, recentLanguages } from './store';
import { Translation } from './Translation';

/** A group's label stands over its first language. */
const labelled = (label: string, languages: PhraseLanguage[] = []) =>
  languages.map((language, index) => ({ key: label + language.tag, language, label: index === 0 ? label : undefined }));

function searchRows(query: string) {
  const { named, byCountry } = findLanguages(query);
  return [
    ...labelled('Languages', named),
    ...byCountry.flatMap(([country, languages]) => labelled(`Spoken in ${country}`, languages)),
  ];
}

function LanguageCard({ language, label }: { language: PhraseLanguage; label?: string }) {
  return (
    <Column style={{ paddingBottom: 6 }}>
      {label ? (
        <Text variant="label" colour="soft" role="heading" aria-level={2} style={{ paddingTop: 12 }}>
          {label}
        </Text>
      ) : null}
      <Card onPress={() => router.push(`/language/${language.tag}`)} style={{ minHeight: 56, paddingVertical: 8 }}>
        <Row>
          <Text variant="strong" grow>
            {language.name}
          </Text>
          <Translation language={language} colour="soft" style={{ fontSize: 15, maxWidth: '45%', textAlign: 'right' }}>
            {language.endonym}
          </Translation>
          <Icon name="angle-right-b" size={18} colour="faint" />
        </Row>
      </Card>
    </Column>
  );
}

export function PhrasebookScreen() {
  const [query, setQuery] = useState('');
  const flight = useLiveQuery(flightLanguages, useNow());
  const recent = useLiveQuery(recentLanguages);
  const padding = useListPadding('tab');
  const rows = query.trim()
    ? searchRows(query)
    : [
        ...labelled(dotted(flight?.underWay ? 'This flight' : 'Next flight', flight?.route), flight?.languages),
        ...labelled('Recent', recent),
        ...labelled(`All ${allLanguages().length} languages`, allLanguages()),
      ];
  return (
    <Screen
      kind="tab"
      title="Phrases"
      scroll={false}
      pinned={<SearchField label="Language or country" value={query} onChangeText={setQuery} />}
    >
      {recent && flight !== undefined && (
        <FlashList
          // Each search starts at the top.
          key={query}
          data={rows}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <LanguageCard language={item.language} label={item.label} />}
          contentContainerStyle={{ ...padding, paddingTop: 0 }}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Empty icon="language" title="No language matches" text="Try the country on the passenger’s passport." />
          }
        />
      )}
    </Screen>
  );
}
