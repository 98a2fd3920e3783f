import { useState } from 'react';
import { ZoneSheet } from '@/components/forms';
import { Empty, ItemRow, ListCard, Screen, Section, Text } from '@/components/ui';
import { useSettings } from '@/stores/settings';
import { CodeQuestion } from './UnknownCodes';

/** Lets the user correct what they once told the reader. */
export function RosterAnswersScreen() {
  const { dutyCodes, airportZones } = useSettings();
  const [changing, setChanging] = useState<string>();
  const close = () => setChanging(undefined);
  const [codes, zones] = [Object.keys(dutyCodes), Object.entries(airportZones)];
  return (
    <Screen title="Roster answers">
      {codes.length + zones.length === 0 ? (
        <Empty
          icon="file-alt"
          title="Nothing to remember yet"
          text="When a roster has a code or an airport that Crosscheck doesn’t know, it asks once and keeps your answer here."
        />
      ) : (
        <Text colour="soft">After changing an answer, import the roster again to update its duties.</Text>
      )}
      {codes.length > 0 && (
        <Section label="Duty codes">
          {codes.map((code) => (
            <CodeQuestion key={code} code={code} />
          ))}
        </Section>
      )}
      {zones.length > 0 && (
        <Section label="Airport time zones">
          <ListCard>
            {zones.map(([iata, zone]) => (
              <ItemRow key={iata} title={iata} detail={zone} onPress={() => setChanging(iata)} />
            ))}
          </ListCard>
        </Section>
      )}
      {changing ? <ZoneSheet iata={changing} onSaved={close} onClose={close} /> : null}
    </Screen>
  );
}
