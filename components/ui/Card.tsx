import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PaletteContext, PALETTES, RADIUS, usePalette } from '@/theme';
import { Tap } from './Tap';

interface CardProps {
  children: ReactNode;
  onPress?(): unknown;
  /** The pressable card as one sentence, for a screen reader. */
  spoken?: string;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, spoken, gap = 12, style }: CardProps) {
  const look = [{ backgroundColor: usePalette().card, borderRadius: RADIUS.card, padding: 16, gap }, style];
  return onPress ? (
    <Tap onPress={onPress} aria-label={spoken} style={look}>
      {children}
    </Tap>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** The one dark card on a screen, holding its most important fact. Everything inside takes the dark colours. */
export function HeroCard({ children, style, ...rest }: CardProps) {
  const { hero, heroEdge } = usePalette();
  return (
    <Card
      style={[
        { backgroundColor: hero, borderColor: heroEdge, borderWidth: 1, borderRadius: RADIUS.sheet, padding: 20 },
        style,
      ]}
      {...rest}
    >
      <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>
    </Card>
  );
}

/** A card of ItemRows or OptionRows, which bring their own spacing. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card gap={0} style={{ paddingVertical: 4 }}>
      {children}
    </Card>
  );
}
