import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, usePalette } from '@/theme';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress(): unknown;
  /** One of several that can be on together, which turn lime and not black. */
  toggle?: boolean;
}

export function Chip({ label, chosen, onPress, toggle }: ChipProps) {
  const palette = usePalette();
  const [fill, text] = !chosen
    ? (['field', 'ink'] as const)
    : toggle
      ? (['lime', 'onLime'] as const)
      : (['ink', 'onInk'] as const);
  return (
    <Tap role={toggle ? 'checkbox' : 'radio'} aria-checked={chosen} feel="select" onPress={onPress}>
      <View
        style={{ backgroundColor: palette[fill], borderRadius: RADIUS.full, paddingHorizontal: 16, paddingVertical: 9 }}
      >
        <Text variant="compact" colour={text} centred>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** One of several, as pills that wrap, or that scroll from edge to edge of the page. */
export function Chips<Value>({ label, options, value, onChange, scroll }: ChoiceProps<Value> & { scroll?: boolean }) {
  const group = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={{ columnGap: 8, rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      {group}
    </ScrollView>
  );
}

/** One of a few, sharing the width. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      style={{ backgroundColor: palette.field, borderRadius: RADIUS.field, padding: 3 }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            feel="select"
            onPress={() => onChange(option.value)}
            style={[{ flex: 1, borderRadius: RADIUS.field - 3 }, chosen && { backgroundColor: palette.ink }]}
          >
            <Text variant="compact" colour={chosen ? 'onInk' : 'ink'} centred>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}
