import { useState } from 'react';
import { suggestAirports, zoneOf } from '@/lib/airports';
import { dotted } from '@/lib/text';
import { useSettings } from '@/stores/settings';
import { Column, ItemRow, SearchField, Sheet, Text } from '../ui';
import { ZoneSheet } from './ZoneSheet';

const SUGGESTIONS = 8;

/** Finds an airport by code or city. A code that the table lacks is accepted once the user has given its zone. */
export function AirportSheet({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(iata: string): unknown;
  onClose(): void;
}) {
  const airportZones = useSettings((settings) => settings.airportZones);
  const [query, setQuery] = useState('');
  const [askingZone, setAskingZone] = useState(false);
  const airports = suggestAirports(query, SUGGESTIONS);
  const code = query.trim().toUpperCase();
  const unlisted = /^[A-Z]{3}$/.test(code) && airports[0]?.iata !== code;
  const taughtZone = zoneOf(code, airportZones);
  const pick = (iata: string) => {
    onClose();
    return onPick(iata);
  };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label="Airport code or city"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => airports[0] && !unlisted && pick(airports[0].iata)}
      />
      <Column gap={0}>
        {airports.map(({ iata, city, name, country }) => (
          <ItemRow key={iata} title={dotted(iata, city)} detail={dotted(name, country)} onPress={() => pick(iata)} />
        ))}
        {unlisted && (
          <ItemRow
            title={`Use ${code}`}
            detail={taughtZone ?? 'Not in the airport list. You’ll choose its time zone.'}
            onPress={() => (taughtZone ? pick(code) : setAskingZone(true))}
          />
        )}
      </Column>
      {airports.length === 0 && !unlisted && (
        <Text colour="soft">
          {query.length < 2 ? 'For example LHR, or Dubai.' : 'No airport matches. Try its 3-letter code.'}
        </Text>
      )}
      {askingZone && <ZoneSheet iata={code} onSaved={() => pick(code)} onClose={() => setAskingZone(false)} />}
    </Sheet>
  );
}
