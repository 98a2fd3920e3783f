import type { ReactNode } from 'react';
import { Card, Column, Divider, Icon, Row, Tag, Text, type IconName } from '@/components/ui';
import {
  DUTY_TYPE_NAMES,
  dutyName,
  isSector,
  markedClock,
  showTime,
  type DisplaySettings,
  type DutyFacts,
  type DutyPeriod,
  type DutyType,
} from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, type DateKey, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';

const DUTY_ICONS: Record<DutyType, IconName> = {
  flight: 'plane-departure',
  deadhead: 'ticket',
  standby: 'phone',
  reserve: 'hourglass',
  training: 'graduation-cap',
  off: 'sun',
};

/** "LHR 21:10 → DEL 09:55 +1", with day marks counted from `date`. */
function sectorText({ depIata, depAt, arrIata, arrAt }: DutyFacts, date: DateKey, settings: DisplaySettings): string {
  const end = (iata: string | null, at: Instant | null) =>
    at ? `${iata} ${markedClock(showTime(at, iata, settings), date)}` : iata;
  return `${end(depIata, depAt)} → ${end(arrIata, arrAt)}`;
}

interface PeriodCardProps {
  period: DutyPeriod<DutyFacts>;
  onPress?(): unknown;
  /** Always show the date. Otherwise it shows only when the report falls on another day than the roster's. */
  dated?: boolean;
  /** Badges and warnings. */
  children?: ReactNode;
}

/** A duty period, led by its report time. */
export function PeriodCard({ period, onPress, dated, children }: PeriodCardProps) {
  const settings = useSettings();
  const { first, duties, date } = period;
  const type = duties.find((duty) => duty.type === 'flight')?.type ?? first.type;
  const code = first.code?.toLowerCase() === type || first.code === first.label ? null : first.code;

  if (!period.reportAt) {
    const detail = dotted(type !== 'off' && 'All day', code);
    return (
      <Card onPress={onPress} style={{ paddingVertical: 12 }}>
        <Row>
          <Icon name={DUTY_ICONS[type]} size={20} colour="soft" />
          <Column grow gap={0}>
            <Text variant="strong">{dutyName(first)}</Text>
            {dated && (
              <Text variant="compact" colour="soft">
                {dayText(date)}
              </Text>
            )}
          </Column>
          <Text variant="label" colour="soft">
            {detail}
          </Text>
        </Row>
        {children}
      </Card>
    );
  }

  const report = showTime(period.reportAt, first.depIata, settings);
  const verb = !isSector(first) ? 'Start' : first.reportEstimated ? 'Est. report' : 'Report';
  const until =
    first.releaseAt && `until ${markedClock(showTime(first.releaseAt, first.depIata, settings), report.date)}`;
  return (
    <Card onPress={onPress} gap={10}>
      <Row>
        <Text variant="figure">{report.clock}</Text>
        <Column grow gap={0}>
          <Text variant="support" colour="soft">
            {dotted(verb, report.zoneLabel)}
          </Text>
          {(dated || report.date !== date) && <Text variant="compact">{dayText(report.date)}</Text>}
        </Column>
        <Tag label={DUTY_TYPE_NAMES[type]} tone={type === 'flight' ? 'good' : 'plain'} />
      </Row>
      <Divider />
      {isSector(first) ? (
        <Column gap={6}>
          {duties.map((sector) => (
            <Row key={`${sector.depAt}${sector.depIata}`} gap={8}>
              <Text variant="mono" colour="soft" style={{ minWidth: 50 }}>
                {sector.flightNo ?? '–'}
              </Text>
              <Text variant="compact" grow>
                {sectorText(sector, report.date, settings)}
              </Text>
              {sector.type !== type && (
                <Text variant="label" colour="soft">
                  DH
                </Text>
              )}
            </Row>
          ))}
        </Column>
      ) : (
        <Text variant="compact">{dotted(dutyName(first), code, until || null)}</Text>
      )}
      {children}
    </Card>
  );
}
