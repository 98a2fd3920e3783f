import { Divider, ItemRow, ListCard, Section } from '@/components/ui';
import { LayoverBudgetRow } from '@/features/budget';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { cityOf } from '@/lib/airports';
import { datesAhead } from '@/services/layovers';
import { useSettings } from '@/stores/settings';
import { PickupRow, PickupWarning } from './PickupRows';
import { loadLayovers } from './store';
import { openLayover } from './LayoverCards';
import { WayOutRow } from './WayOutRow';

/** For Home: the layover from landing to report, and a warning for any pickup that the schedule has overtaken. */
export function CurrentLayover() {
  const baseIata = useSettings((settings) => settings.baseIata);
  const now = useNow();
  const layovers = useLiveQuery(loadLayovers, datesAhead(now), baseIata)?.filter(({ overAt }) => now < overAt);
  const current = layovers?.findLast(({ inbound, startAt }) => (inbound.last.arrAt ?? startAt) <= now);
  return (
    <>
      {layovers?.map((layover) => (
        <PickupWarning key={layover.dutyId} layover={layover} />
      ))}
      {current && (
        <Section label="On layover">
          <ListCard>
            <ItemRow
              icon="bed"
              title={cityOf(current.iata)}
              detail={current.hotel.trim().split('\n')[0] || 'Hotel, guide and essentials'}
              onPress={() => openLayover(current)}
            />
            <Divider />
            <WayOutRow layover={current} now={now} />
            <PickupRow layover={current} now={now} />
            <Divider />
            <LayoverBudgetRow layover={current} />
          </ListCard>
        </Section>
      )}
    </>
  );
}
