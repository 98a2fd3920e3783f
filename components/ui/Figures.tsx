import { View } from 'react-native';
import { RADIUS, usePalette, type Colour } from '@/theme';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

/** A few totals side by side. */
export function Figures({ figures }: { figures: { label: string; value: string | number }[] }) {
  const { divider } = usePalette();
  return (
    <Card gap={0} style={{ flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 14 }}>
      {figures.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap={0}
          align="center"
          style={[{ flexGrow: 1, flexShrink: 1 }, index > 0 && { borderLeftWidth: 1, borderColor: divider }]}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="support" colour="soft" centred>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

/** A share from 0 to 1, as a bar. */
export function Meter({ label, share, colour = 'accent' }: { label: string; share: number; colour?: Colour }) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: RADIUS.full, backgroundColor: palette.track }}
    >
      <View style={{ height: 6, width: `${percent}%`, borderRadius: RADIUS.full, backgroundColor: palette[colour] }} />
    </View>
  );
}
