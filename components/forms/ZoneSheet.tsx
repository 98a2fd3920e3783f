import { useState } from 'react';
import { useNow } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { suggestAirports } from '@/lib/airports';
import { distinct } from '@/lib/lists';
import { fold } from '@/lib/text';
import { clockText, offsetMinutes, offsetText, wallTime, zoneNames } from '@/lib/time';
import { saveSettings, useSettings } from '@/stores/settings';
import { Column, ItemRow, SearchField, Sheet, Text } from '../ui';

const SUGGESTIONS = 8;

const readable = (zone: string) => zone.replaceAll('_', ' ');

function suggestZones(query: string): string[] {
  if (query.length < 2) return [];
  const byName = zoneNames().filter((zone) => fold(readable(zone)).includes(fold(query)));
  return distinct([...suggestAirports(query, 3).map(({ zone }) => zone), ...byName]).slice(0, SUGGESTIONS);
}

/** Asks for the time zone of an airport that the table lacks, and remembers it. */
export function ZoneSheet({ iata, onSaved, onClose }: { iata: string; onSaved(): unknown; onClose(): void }) {
  const { storage } = useServices();
  const [query, setQuery] = useState('');
  const now = useNow();
  const remember = async (zone: string) => {
    await saveSettings(storage, { airportZones: { ...useSettings.getState().airportZones, [iata]: zone } });
    await onSaved();
  };
  return (
    <Sheet tall title={`Time zone of ${iata}`} onClose={onClose}>
      <Text colour="soft">Name a city that keeps the same time as {iata}. You’re asked only once.</Text>
      <SearchField autoFocus label="City or time zone" value={query} onChangeText={setQuery} />
      <Column gap={0}>
        {suggestZones(query.trim()).map((zone) => (
          <ItemRow
            key={zone}
            title={readable(zone)}
            detail={`${clockText(wallTime(now, zone).minutes)} now · ${offsetText(offsetMinutes(now, zone))}`}
            onPress={() => remember(zone)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
