import { router } from 'expo-router';
import { Linking } from 'react-native';
import { ItemRow, ListCard, Notice, Section, Text } from '@/components/ui';
import { languagesOfCountry } from '@/features/phrases';
import { countryAt, EMERGENCY_SERVICES, emergencyLines, type Country } from '@/lib/countries';
import { currencyName } from '@/lib/money';
import { dotted } from '@/lib/text';
import { useSettings } from '@/stores/settings';

function EmergencyNumbers({ country }: { country: Country }) {
  const lines = emergencyLines(country);
  const unknown = EMERGENCY_SERVICES.filter((service) => !country.emergency[service]);
  return (
    <Section label="In an emergency">
      {lines.length > 0 && (
        <ListCard>
          {lines.map(({ number, services }) => (
            <ItemRow
              key={number}
              icon="phone"
              title={`Call ${services.join(', ')}`}
              onPress={() => Linking.openURL(`tel:${number}`)}
            >
              <Text variant="figure">{number}</Text>
            </ItemRow>
          ))}
        </ListCard>
      )}
      {unknown.length > 0 && (
        <Notice
          text={`Crosscheck has no ${lines.length > 0 ? unknown.join(' or ') : 'emergency'} number for ${country.name}. Ask at your hotel when you check in. From a mobile, 112 is worth trying.`}
        />
      )}
    </Section>
  );
}

/** What is known of every airport's country, with or without a written guide. */
export function Essentials({ iata }: { iata: string }) {
  const home = countryAt(useSettings(({ baseIata }) => baseIata));
  const country = countryAt(iata);
  if (!country) return <Notice text={`${iata} isn’t in the airport list, so its country’s essentials aren’t known.`} />;

  const { code, name, currencies, plugs, volts, drives } = country;
  const inPhrasebook = languagesOfCountry(code);
  const alsoSpoken = country.languages.filter((language) => language === 'English' || inPhrasebook.length === 0);
  const needsAdapter = home?.plugs.every((plug) => !plugs.includes(plug));
  return (
    <>
      <Section label={dotted('Essentials', name)}>
        <ListCard>
          <ItemRow
            icon="wallet"
            title={currencies.map(currencyName).join(' and ') || 'No currency of its own'}
            detail={dotted(...currencies)}
          />
          <ItemRow
            icon="plug"
            title={`Plug type ${plugs.join(', ')}`}
            detail={dotted(`${volts} V`, needsAdapter && 'Bring an adapter')}
          />
          <ItemRow
            icon="car"
            title={`Traffic drives on the ${drives}`}
            detail={`Look ${drives === 'left' ? 'right' : 'left'} first when you cross`}
          />
          {alsoSpoken.length > 0 && <ItemRow icon="language" title={alsoSpoken.join(' and ')} detail="Spoken here" />}
          {inPhrasebook.map((language) => (
            <ItemRow
              key={language.tag}
              icon="language"
              title={language.name}
              detail="Open in the phrasebook"
              onPress={() => router.push(`/language/${language.tag}`)}
            />
          ))}
        </ListCard>
      </Section>
      <EmergencyNumbers country={country} />
    </>
  );
}
