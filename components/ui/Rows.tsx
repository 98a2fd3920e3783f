import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, usePalette, type Colour } from '@/theme';
import { Icon, type IconName } from '../icons/Icon';
import { Column, Row } from './Layout';
import { TONES } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';

export function IconTile({
  icon,
  size = 38,
  tone = 'plain',
  round,
}: {
  icon: IconName;
  size?: number;
  tone?: keyof typeof TONES;
  round?: boolean;
}) {
  const { fill, text } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? RADIUS.full : size * 0.3,
        backgroundColor: usePalette()[fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size * 0.52} colour={text} />
    </View>
  );
}

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  colour?: Colour;
}

function RowBody({ title, detail, icon, colour, children }: RowContent & { children: ReactNode }) {
  return (
    <Row gap={14} style={{ minHeight: 56, paddingVertical: 8 }}>
      {icon && <Icon name={icon} colour={colour} />}
      <Column grow gap={1}>
        <Text variant="strong" colour={colour}>
          {title}
        </Text>
        {detail ? (
          <Text variant="support" colour="soft">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** A line of a list or of settings. With `onPress` it ends in a chevron; the children stand before that. */
export function ItemRow({ onPress, children, ...content }: RowContent & { onPress?(): unknown; children?: ReactNode }) {
  const body = (
    <RowBody {...content}>
      {children}
      {onPress && <Icon name="angle-right-b" size={18} colour="faint" />}
    </RowBody>
  );
  return onPress ? <Tap onPress={onPress}>{body}</Tap> : body;
}

interface OptionRowProps extends RowContent {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onPress(): unknown;
  disabled?: boolean;
}

/** A row that is a radio button, a tick box or a switch as a whole. */
export function OptionRow({ role, checked, onPress, disabled, ...content }: OptionRowProps) {
  const { lime, onLime, faint } = usePalette();
  const isSwitch = role === 'switch';
  const dot = isSwitch ? 18 : 9;
  return (
    <Tap role={role} aria-checked={checked} feel="select" onPress={onPress} disabled={disabled}>
      <RowBody colour={disabled ? 'faint' : undefined} {...content}>
        <View
          style={[
            {
              width: 24,
              height: 24,
              borderRadius: RADIUS.full,
              borderWidth: 1.5,
              borderColor: faint,
              alignItems: 'center',
              justifyContent: 'center',
            },
            isSwitch && {
              width: 48,
              height: 28,
              paddingHorizontal: 4,
              alignItems: checked ? 'flex-end' : 'flex-start',
            },
            checked && { backgroundColor: lime, borderColor: lime },
          ]}
        >
          {role === 'checkbox'
            ? checked && <Icon name="check" size={18} colour="onLime" />
            : (checked || isSwitch) && (
                <View
                  style={{
                    width: dot,
                    height: dot,
                    borderRadius: RADIUS.full,
                    backgroundColor: checked ? onLime : faint,
                  }}
                />
              )}
        </View>
      </RowBody>
    </Tap>
  );
}

/** A small label at the left, and its value at the right. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Row>
      <Text variant="label" colour="soft">
        {label}
      </Text>
      <Text variant="compact" grow style={{ textAlign: 'right' }}>
        {value}
      </Text>
    </Row>
  );
}
