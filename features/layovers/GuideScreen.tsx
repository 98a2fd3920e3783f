import { Redirect, useLocalSearchParams } from 'expo-router';
import { goBack, IconButton, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { destinationAt } from '@/services/layovers';
import { showToast } from '@/stores/feedback';
import { Guide } from './Guide';
import { saveDestination } from './guides';

export function GuideScreen() {
  const { database } = useServices();
  const iata = useLocalSearchParams<{ iata: string }>().iata.toUpperCase();
  const destination = useLiveQuery(destinationAt, iata);
  if (!/^[A-Z]{3}$/.test(iata)) return <Redirect href="/layovers" />;

  async function remove() {
    // Read afresh, since the last keystrokes of the notes may not have reached this render.
    const { added = 1, notes = '' } = (await destinationAt(database, iata)) ?? {};
    await saveDestination(database, iata, { added: 0, notes: '' });
    goBack();
    showToast(`${cityOf(iata)}${notes && ' and your notes'} removed`, () =>
      saveDestination(database, iata, { added, notes }),
    );
  }

  return (
    <Screen
      title={cityOf(iata)}
      subtitle={iata}
      actions={
        destination?.added || destination?.notes ? (
          <IconButton icon="trash-alt" label="Remove destination" onPress={remove} />
        ) : null
      }
    >
      <Guide iata={iata} />
    </Screen>
  );
}
