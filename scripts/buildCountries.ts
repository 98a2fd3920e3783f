// Writes assets/countries.json from countries-list (MIT): each country's name, language and money.
import { countries, languages } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const FILE = 'assets/countries.json';
/** Accounting units and retired notes, which no shop takes. */
const NOT_SPENT = ['BOV', 'CHE', 'CHW', 'CLF', 'SVC', 'USN', 'UYI'];
const MOST_PER_COUNTRY = 2;

const countryRows = Object.entries(countries).map(([code, { name, currency, languages: tags }]) => {
  const spent = currency.filter((unit) => !NOT_SPENT.includes(unit)).slice(0, MOST_PER_COUNTRY);
  const spoken = tags.filter((tag, index) => index === 0 || tag === 'en').map((tag) => languages[tag].name);
  return [code, { name, currencies: spent, languages: spoken }] as const;
});
const currencyRows = countryRows
  .flatMap(([, country]) => country.currencies)
  .sort()
  .map((code) => [code, { name: currencies[code].name, decimals: currencies[code].decimals }]);

const table = { countries: Object.fromEntries(countryRows), currencies: Object.fromEntries(currencyRows) };
void resolveConfig(FILE)
  .then((style) => format(JSON.stringify(table), { ...style, filepath: FILE }))
  .then((text) => writeFileSync(FILE, text));
