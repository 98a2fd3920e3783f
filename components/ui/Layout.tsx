import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme';
import { Text } from './Text';

interface GroupProps extends ViewProps {
  gap?: number;
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Column({ gap = 10, grow, align, style, ...rest }: GroupProps) {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

export function Row({
  wrap,
  spread,
  align = 'center',
  style,
  ...rest
}: GroupProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      align={align}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}

/** A small label in capitals over its content. */
export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column>
      <Text variant="label" colour="soft" role="heading" aria-level={2}>
        {label}
      </Text>
      {children}
    </Column>
  );
}
