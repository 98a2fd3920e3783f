import { StatusBar } from 'expo-status-bar';
import Svg, { G, Rect } from 'react-native-svg';
import { Button, Column, Meter, Screen, Text } from '@/components/ui';
import { PaletteContext, PALETTES } from '@/theme';

const ROW_WIDTHS = [70, 112, 96, 60, 112, 104, 76, 112];

/** A page whose rows darken as the real pages are read. */
function Paper({ share }: { share: number }) {
  const { page, ink, track, lime } = PALETTES.light;
  const lineY = 50 + share * 200;
  return (
    <Svg width={248} height={276} aria-hidden>
      <Rect x={26} y={12} width={212} height={264} rx={14} fill={PALETTES.dark.outline} />
      <Rect x={14} width={212} height={264} rx={14} fill={page} />
      <Rect x={32} y={22} width={90} height={8} rx={4} fill={ink} />
      {ROW_WIDTHS.map((width, row) => {
        const y = 58 + row * 24;
        return (
          <G key={y} fill={y < lineY ? ink : track}>
            <Rect x={32} y={y} width={24} height={6} rx={3} />
            <Rect x={64} y={y} width={width} height={6} rx={3} />
          </G>
        );
      })}
      <Rect y={lineY} width={248} height={3} rx={1.5} fill={lime} />
    </Svg>
  );
}

interface ReadingProgressProps {
  noun: string;
  name: string;
  pagesRead: number;
  pageCount?: number;
  onCancel(): void;
}

export function ReadingProgress({ noun, name, pagesRead, pageCount, onCancel }: ReadingProgressProps) {
  const share = pageCount ? pagesRead / pageCount : 0;
  return (
    <PaletteContext value={PALETTES.dark}>
      <StatusBar style="light" />
      <Screen kind="bare" footer={<Button kind="outline" label="Cancel" onPress={onCancel} />}>
        <Column grow gap={24} style={{ justifyContent: 'center' }}>
          <Text variant="mono" colour="faint" centred numberOfLines={1}>
            {name}
          </Text>
          <Column align="center">
            <Paper share={share} />
          </Column>
          <Text variant="title" role="heading" centred>
            Reading the {noun}
          </Text>
          <Column>
            <Meter label="Pages read" share={share} />
            <Text variant="label" colour="accent" centred>
              {pageCount ? `Page ${pagesRead} of ${pageCount}` : 'Opening the file'}
            </Text>
          </Column>
        </Column>
      </Screen>
    </PaletteContext>
  );
}
