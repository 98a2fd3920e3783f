import { Divider, ItemRow, ListCard, Section } from '@/components/ui';
import { VisitBudgetRow } from '@/features/budget';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { cityOf } from '@/lib/airports';
import { datesAhead } from '@/services/layovers';
import { useSettings } from '@/stores/settings';
import { PickupRow, PickupWarning } from './PickupRows';
import { loadVisits } from './store';
import { openVisit } from './VisitCards';

/** For Home: the layover from landing to report, and a warning for any pickup that the schedule has overtaken. */
export function CurrentLayover() {
  const baseIata = useSettings((settings) => settings.baseIata);
  const now = useNow();
  const visits = useLiveQuery(loadVisits, datesAhead(now), baseIata)?.filter(({ overAt }) => now < overAt);
  const current = visits?.findLast(({ inbound, startAt }) => (inbound.last.arrAt ?? startAt) <= now);
  return (
    <>
      {visits?.map((visit) => (
        <PickupWarning key={visit.dutyId} visit={visit} />
      ))}
      {current && (
        <Section label="On layover">
          <ListCard>
            <ItemRow
              icon="bed"
              title={cityOf(current.iata)}
              detail={current.hotel.trim().split('\n')[0] || 'Hotel, guide and essentials'}
              onPress={() => openVisit(current)}
            />
            <Divider />
            <PickupRow visit={current} now={now} />
            <Divider />
            <VisitBudgetRow visit={current} />
          </ListCard>
        </Section>
      )}
    </>
  );
}
