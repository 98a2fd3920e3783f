import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { Column, Empty, ItemRow, ListCard, Screen, useListPadding } from '@/components/ui';
import { ProLock } from '@/features/pro';
import { dotted } from '@/lib/text';
import { dayText, utcDate } from '@/lib/time';
import { isProManual, type ManualDoc } from './manual';
import { useManuals } from './useManuals';

function ManualRow({ manual }: { manual: ManualDoc }) {
  const { id, title, source, version, updatedAt } = manual;
  const edition = dotted(version && `Version ${version}`, `Imported ${dayText(utcDate(updatedAt), 'dated')}`);
  return (
    <Column style={{ paddingBottom: 6 }}>
      <ListCard>
        <ItemRow
          title={title}
          detail={source === 'import' ? edition : undefined}
          onPress={() => router.push(`/manual/${id}`)}
        >
          {isProManual(manual) && <ProLock />}
        </ItemRow>
      </ListCard>
    </Column>
  );
}

export function ManualCategoryScreen() {
  const { name = 'Manuals' } = useLocalSearchParams<{ name?: string }>();
  const members = useManuals()?.filter(({ category }) => category === name);
  return (
    <Screen title={name} scroll={false}>
      <FlashList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ManualRow manual={item} />}
        contentContainerStyle={useListPadding()}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          members && <Empty icon="book-open" title="Nothing here now" text="Go back to see your other categories." />
        }
      />
    </Screen>
  );
}
