import { Card, Column, Icon, Row, Tag, Text } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { dayMark, showTime, type Duty, type ShownTime } from '@/lib/duty';
import { dayText, lengthText } from '@/lib/time';
import { useSettings } from '@/stores/settings';

function End({
  iata,
  time,
  mark,
  align,
}: {
  iata: string | null;
  time?: ShownTime;
  mark?: string;
  align: 'flex-start' | 'flex-end';
}) {
  return (
    <Column grow gap={2} align={align}>
      <Text variant="compact" style={align === 'flex-end' && { textAlign: 'right' }}>
        {iata} · {cityOf(iata ?? '')}
      </Text>
      <Row gap={4}>
        <Text variant="figure">{time?.clock ?? '–'}</Text>
        {mark ? (
          <Text variant="mono" colour="accent">
            {mark}
          </Text>
        ) : null}
      </Row>
      {time && (
        <Text variant="support" colour="soft">
          {dayText(time.date, 'brief')} · {time.zoneLabel}
        </Text>
      )}
    </Column>
  );
}

export function SectorCard({ sector: { type, flightNo, depIata, arrIata, depAt, arrAt } }: { sector: Duty }) {
  const settings = useSettings();
  const departure = depAt ? showTime(depAt, depIata, settings) : undefined;
  const arrival = arrAt ? showTime(arrAt, arrIata, settings) : undefined;
  return (
    <Card>
      <Row gap={8}>
        <Icon name="plane-departure" size={18} colour="accent" />
        <Text variant="heading" grow>
          {flightNo ?? 'Flight'}
        </Text>
        {type === 'deadhead' && <Tag label="Deadhead" />}
        {depAt && arrAt && (
          <Text variant="mono" colour="soft">
            {lengthText(arrAt - depAt)}
          </Text>
        )}
      </Row>
      <Row align="flex-start">
        <End iata={depIata} time={departure} align="flex-start" />
        <End
          iata={arrIata}
          time={arrival}
          mark={departure && arrival && dayMark(arrival, departure.date)}
          align="flex-end"
        />
      </Row>
    </Card>
  );
}
