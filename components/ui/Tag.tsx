import { RADIUS, usePalette, type Colour } from '@/theme';
import { Icon, type IconName } from '../icons/Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const TONES = {
  plain: { fill: 'field', text: 'ink' },
  lime: { fill: 'lime', text: 'onLime' },
  good: { fill: 'wash', text: 'onWash' },
  warning: { fill: 'amber', text: 'onAmber' },
} satisfies Record<string, { fill: Colour; text: Colour }>;

/** A state or a count, in small capitals. */
export function Tag({ label, tone = 'plain', icon }: { label: string; tone?: keyof typeof TONES; icon?: IconName }) {
  const { fill, text } = TONES[tone];
  const shownIcon = icon ?? (tone === 'warning' && 'exclamation-triangle');
  return (
    <Row
      gap={5}
      style={{
        backgroundColor: usePalette()[fill],
        borderRadius: RADIUS.tag,
        paddingHorizontal: 9,
        paddingVertical: 5,
        maxWidth: '100%',
      }}
    >
      {shownIcon && <Icon name={shownIcon} size={13} colour={text} />}
      <Text variant="label" colour={text} style={{ flexShrink: 1, letterSpacing: 0.3 }}>
        {label}
      </Text>
    </Row>
  );
}
