import Svg, { Path } from 'react-native-svg';
import { usePalette, type Colour } from '@/theme';
import paths from './paths.json';

export type IconName = keyof typeof paths;

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      {paths[name].map((outline) => (
        <Path key={outline} d={outline} fill={palette[colour]} />
      ))}
    </Svg>
  );
}
