import { Notice } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import type { DutyFacts, Layover } from '@/lib/duty';
import { lengthText } from '@/lib/time';

export function LayoverStrip({ layover: { iata, startAt, endAt } }: { layover: Layover<DutyFacts> }) {
  return <Notice tone="good" icon="bed" text={`Layover in ${cityOf(iata)} · ${lengthText(endAt - startAt)}`} />;
}
