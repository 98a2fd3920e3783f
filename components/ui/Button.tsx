import { ActivityIndicator } from 'react-native';
import { RADIUS, TARGET, usePalette, type Colour } from '@/theme';
import { Icon, type IconName } from '../icons/Icon';
import { Tap } from './Tap';
import { Text } from './Text';

type Look = { fill?: Colour; text: Colour; edge?: Colour };

const LOOKS = {
  main: { fill: 'lime', text: 'onLime' },
  solid: { fill: 'ink', text: 'onInk' },
  outline: { edge: 'outline', text: 'ink' },
  quiet: { text: 'ink' },
  destroy: { fill: 'dangerFill', text: 'onDanger' },
  quietDestroy: { text: 'danger' },
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** A screen has at most one full-size `main`. */
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, small, grow, disabled }: ButtonProps) {
  const palette = usePalette();
  const usual: Look = LOOKS[kind];
  const { fill, text, edge }: Look = disabled ? { ...usual, fill: usual.fill && 'track', text: 'faint' } : usual;
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      feel={kind === 'destroy' ? 'warning' : 'press'}
      onPress={onPress}
      whileBusy={<ActivityIndicator color={palette[text]} aria-label="Working" />}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          paddingHorizontal: 18,
          paddingVertical: 6,
          borderRadius: RADIUS.full,
        },
        { minHeight: small || !(fill ?? edge) ? TARGET : 56, backgroundColor: fill && palette[fill] },
        edge && { borderWidth: 1.5, borderColor: palette[edge] },
        grow && { flex: 1 },
      ]}
    >
      {icon && <Icon name={icon} size={small ? 18 : 20} colour={text} />}
      <Text variant={small ? 'action' : 'heading'} colour={text} centred style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  /** Without the grey disc. */
  bare?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, bare, disabled }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[{ alignItems: 'center', borderRadius: RADIUS.full }, !bare && { backgroundColor: palette.field }]}
    >
      <Icon name={icon} size={20} colour={disabled ? 'outline' : 'ink'} />
    </Tap>
  );
}
