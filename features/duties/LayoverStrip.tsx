import { Icon, Row, Tap, Text } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import type { Layover } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { lengthText } from '@/lib/time';
import { RADIUS, usePalette } from '@/theme';

interface LayoverStripProps {
  layover: Pick<Layover, 'iata' | 'startAt' | 'endAt'>;
  onPress?(): unknown;
}

export function LayoverStrip({ layover: { iata, startAt, endAt }, onPress }: LayoverStripProps) {
  const strip = (
    <Row style={{ backgroundColor: usePalette().wash, borderRadius: RADIUS.field, padding: 12 }}>
      <Icon name="bed" size={18} colour="onWash" />
      <Text variant="compact" colour="onWash" grow>
        {dotted(`Layover in ${cityOf(iata)}`, endAt !== null && lengthText(endAt - startAt))}
      </Text>
      {onPress && <Icon name="angle-right-b" size={18} colour="onWash" />}
    </Row>
  );
  return onPress ? <Tap onPress={onPress}>{strip}</Tap> : strip;
}
