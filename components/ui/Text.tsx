import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, usePalette, type Colour } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
  /** Takes the rest of its row, and wraps there. */
  grow?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, grow, style, ...rest }: Props) {
  const palette = usePalette();
  const face = TYPE[variant];
  return (
    <NativeText
      // Text that is already large would not fit on a line at the system's largest sizes.
      maxFontSizeMultiplier={(face.fontSize ?? 0) >= 20 ? 1.4 : 2}
      style={[face, { color: palette[colour] }, centred && { textAlign: 'center' }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
