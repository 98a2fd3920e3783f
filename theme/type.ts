import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { IBMPlexMono_500Medium, Inter_400Regular, Inter_500Medium, PlusJakartaSans_700Bold };

const face = (
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  more?: TextStyle,
): TextStyle => ({ fontFamily, fontSize, lineHeight, ...more });

/** Jakarta's digits differ in width, which would make a countdown jitter. */
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  hero: face('PlusJakartaSans_700Bold', 36, 44, tabular),
  title: face('PlusJakartaSans_700Bold', 27, 33, { letterSpacing: -0.5 }),
  figure: face('PlusJakartaSans_700Bold', 20, 26, tabular),
  heading: face('PlusJakartaSans_700Bold', 16, 22),
  action: face('PlusJakartaSans_700Bold', 14, 20),
  input: face('Inter_500Medium', 16, 21),
  strong: face('Inter_500Medium', 15, 21),
  body: face('Inter_400Regular', 15, 22),
  compact: face('Inter_500Medium', 13.5, 19),
  support: face('Inter_400Regular', 13, 18),
  caption: face('Inter_500Medium', 11.5, 15),
  label: face('IBMPlexMono_500Medium', 11, 14, { letterSpacing: 1, textTransform: 'uppercase' }),
  mono: face('IBMPlexMono_500Medium', 13, 19),
  code: face('IBMPlexMono_500Medium', 22, 28, { letterSpacing: 1.3 }),
  // The system font, with its own line height, because the bundled ones cover few scripts.
  foreign: { fontSize: 19 },
  foreignLarge: { fontSize: 38, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
