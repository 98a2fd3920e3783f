import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSettings } from '@/stores/settings';
import { PaletteContext, PALETTES } from '@/theme';

/** Light or dark, following the system unless the user chose one. */
export function Themed({ children }: { children: ReactNode }) {
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  useEffect(() => {
    // Makes the keyboard and pickers follow. A browser has no such call.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  return (
    <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
