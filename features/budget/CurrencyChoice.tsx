import { useState } from 'react';
import { Chips, Column, InputError, ItemRow, SearchField, Sheet, Text } from '@/components/ui';
import { currenciesAt } from '@/lib/countries';
import { distinct } from '@/lib/lists';
import { currencyName, suggestCurrencies } from '@/lib/money';
import { dotted } from '@/lib/text';
import { useSettings } from '@/stores/settings';

const SUGGESTIONS = 10;
const WIDELY_USED = ['USD', 'EUR', 'GBP', 'JPY', 'AED', 'AUD', 'CAD', 'CHF', 'SGD'];

function CurrencySheet({ onPick, onClose }: { onPick(currency: string): unknown; onClose(): void }) {
  const [query, setQuery] = useState('');
  const currencies = query.trim() ? suggestCurrencies(query).slice(0, SUGGESTIONS) : WIDELY_USED;
  return (
    <Sheet tall title="Currency" onClose={onClose}>
      <SearchField autoFocus label="Currency code or name" value={query} onChangeText={setQuery} />
      <Column gap={0}>
        {currencies.map((currency) => (
          <ItemRow
            key={currency}
            title={dotted(currency, currencyName(currency))}
            onPress={() => {
              onClose();
              return onPick(currency);
            }}
          />
        ))}
      </Column>
      {currencies.length === 0 && <Text colour="soft">No currency matches. Try its 3-letter code.</Text>}
    </Sheet>
  );
}

interface CurrencyChoiceProps {
  iata: string;
  budgetCurrency?: string;
  value: string;
  error?: string;
  onChange(currency: string): unknown;
}

/** The local, budget and home currencies are one tap away, and any other is a search. */
export function CurrencyChoice({ iata, budgetCurrency = '', value, error, onChange }: CurrencyChoiceProps) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const [searching, setSearching] = useState(false);
  const likely = distinct([...currenciesAt(iata), budgetCurrency, ...currenciesAt(baseIata), value].filter(Boolean));
  const choose = (currency: string) => currency !== value && onChange(currency);
  return (
    <Column gap={4}>
      <Chips<string | null>
        label="Currency"
        options={[...likely.map((code) => ({ value: code, label: code })), { value: null, label: 'More…' }]}
        value={value}
        onChange={(currency) => (currency ? choose(currency) : setSearching(true))}
      />
      {error ? <InputError text={error} /> : null}
      {searching && <CurrencySheet onPick={choose} onClose={() => setSearching(false)} />}
    </Column>
  );
}
