import { useState } from 'react';
import { AutosaveField } from '@/components/forms';
import { Chips, Column, Empty, Screen, Text, type TextFieldProps } from '@/components/ui';
import { WithPeriod } from '@/features/duties';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { dutyName, fullTimeText, isSector, showTime, type Duty, type DutyPeriod } from '@/lib/duty';
import { useSettings } from '@/stores/settings';
import { loadBriefing, saveBriefing, type BriefingField } from './briefings';

const FIELDS: (TextFieldProps & { field: BriefingField })[] = [
  { field: 'position', label: 'Position', placeholder: 'Door or galley' },
  { field: 'crew', label: 'Crew', placeholder: 'Flight deck and cabin', multiline: true },
  { field: 'paxLoad', label: 'Pax load', placeholder: 'Total on board', inputMode: 'numeric' },
  { field: 'specials', label: 'Specials', placeholder: 'Wheelchairs, minors, meals, allergies', multiline: true },
  { field: 'service', label: 'Service plan', placeholder: 'Order and timings', multiline: true },
];

function SectorBriefing({ sector }: { sector: Duty }) {
  const { database } = useServices();
  const settings = useSettings();
  const briefing = useLiveQuery(loadBriefing, sector.id, sector.date, settings.baseIata);
  return (
    <>
      <Column gap={2}>
        <Text variant="figure" role="heading" aria-level={2}>
          {dutyName(sector)}
        </Text>
        {sector.depAt && (
          <Text variant="support" colour="soft">
            Departs {fullTimeText(showTime(sector.depAt, sector.depIata, settings))}
          </Text>
        )}
      </Column>
      <Column>
        {briefing &&
          FIELDS.map(({ field, ...input }) => {
            const { text, carriedFrom } = briefing[field];
            return (
              <AutosaveField
                key={field}
                {...input}
                saved={text}
                hint={carriedFrom && text && `Carried over from ${dutyName(carriedFrom)}`}
                onSave={(typed) => saveBriefing(database, sector.id, field, typed)}
              />
            );
          })}
      </Column>
    </>
  );
}

function PeriodBriefing({ period: { duties, first } }: { period: DutyPeriod }) {
  const now = useNow();
  // It opens on the sector being flown, or the next one.
  const [pickedId, setPickedId] = useState(() => duties.find(({ arrAt }) => !arrAt || arrAt > now)?.id);
  const sector = duties.find(({ id }) => id === pickedId) ?? first;
  const options = duties.map(({ id, depIata, arrIata }, index) => ({
    value: id,
    label: `${index + 1} · ${depIata} → ${arrIata}`,
  }));
  return (
    <Screen
      title="Briefing"
      subtitle="Saved as you type"
      pinned={
        duties.length > 1 && <Chips scroll label="Sector" options={options} value={sector.id} onChange={setPickedId} />
      }
    >
      {isSector(sector) ? (
        <SectorBriefing key={sector.id} sector={sector} />
      ) : (
        <Empty icon="postcard" title="No sectors to brief" text="Go back to the duty to write in its notes." />
      )}
    </Screen>
  );
}

export function BriefingScreen() {
  return <WithPeriod title="Briefing">{(period) => <PeriodBriefing period={period} />}</WithPeriod>;
}
