import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';

/** Stands in for a screen's content while the safety library is being installed. */
export function Preparing() {
  return <ActivityIndicator aria-label="Opening the manuals" color={usePalette().soft} style={{ marginTop: 48 }} />;
}
