import { router } from 'expo-router';
import { Card, Column, Icon, Row, Tag, Tap, Text } from '@/components/ui';
import type { BidLine } from '@/lib/bids/line';
import { dotted } from '@/lib/text';
import type { DateKey } from '@/lib/time';
import { RADIUS, TARGET, usePalette } from '@/theme';
import { DayStrip } from './DayStrip';
import type { ListedLine } from './planStore';
import type { Measure } from './view';
import { KIND_NAMES, layoversText, measureText, REVISION_NAMES, totalsText } from './wording';

type ShownLine = Omit<BidLine, 'pattern'> & Partial<Pick<ListedLine, 'revision'>>;

/** More layovers than this are shown by their codes, so that a card stays short and hides none. */
const MOST_CITY_NAMES = 8;

export const showLine = (id: string): void => router.push({ pathname: '/bids/line/[id]', params: { id } });

function tagsOf({ kind, revision, warnings }: ShownLine) {
  return [
    ...(kind === 'flying' ? [] : [{ label: KIND_NAMES[kind] }]),
    ...(revision
      ? [{ label: REVISION_NAMES[revision], tone: revision === 'added' ? 'good' : 'warning' } as const]
      : []),
    ...(warnings.length > 0 ? [{ label: 'Check', tone: 'warning' } as const] : []),
  ];
}

export const LineTags = ({ line }: { line: ShownLine }) => tagsOf(line).map((tag) => <Tag key={tag.label} {...tag} />);

export const spokenLine = (line: ShownLine): string =>
  dotted(`Line ${line.lineNo}`, ...tagsOf(line).map(({ label }) => label), totalsText(line));

export function LineHeading({ line }: { line: ShownLine }) {
  return (
    <Column gap={2}>
      <Row wrap gap={6}>
        <Text variant="heading">Line {line.lineNo}</Text>
        <LineTags line={line} />
      </Row>
      <Text variant="compact">{totalsText(line)}</Text>
    </Column>
  );
}

export function LineSummary({ line, from, extra }: { line: ShownLine; from: DateKey; extra?: string }) {
  return (
    <>
      <Column gap={2} style={{ paddingRight: TARGET }}>
        <LineHeading line={line} />
        {extra ? (
          <Text variant="compact" colour="accent">
            {extra}
          </Text>
        ) : null}
      </Column>
      <DayStrip days={line.days} from={from} />
      {line.kind === 'flying' && (
        <Text variant="support" colour="soft">
          {line.layovers && line.layovers.length > MOST_CITY_NAMES ? line.layovers.join(' ') : layoversText(line)}
        </Text>
      )}
    </>
  );
}

interface LineCardProps {
  line: ListedLine;
  from: DateKey;
  /** Its place in the bid, if it is starred. */
  rank?: number;
  sort: Measure | null;
  onStar(): unknown;
}

export function LineCard({ line, from, rank, sort, onStar }: LineCardProps) {
  const { lime, field } = usePalette();
  const extra = sort && sort !== 'credit' && sort !== 'daysOff' ? measureText(sort, line.measures[sort]) : undefined;
  return (
    <Column style={{ paddingBottom: 8 }}>
      <Card gap={8} spoken={dotted(spokenLine(line), extra, layoversText(line))} onPress={() => showLine(line.id)}>
        <LineSummary line={line} from={from} extra={extra} />
      </Card>
      <Tap
        role="checkbox"
        aria-checked={Boolean(rank)}
        aria-label={`Star line ${line.lineNo}`}
        feel="select"
        onPress={onStar}
        style={{
          position: 'absolute',
          top: 12,
          right: 12,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 3,
          paddingHorizontal: 10,
          borderRadius: RADIUS.full,
          backgroundColor: rank ? lime : field,
        }}
      >
        <Icon name="star" size={20} colour={rank ? 'onLime' : 'soft'} />
        {rank ? (
          <Text variant="action" colour="onLime">
            {rank}
          </Text>
        ) : null}
      </Tap>
    </Column>
  );
}
