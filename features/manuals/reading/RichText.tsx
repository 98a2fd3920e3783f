import type { ComponentProps } from 'react';
import { Linking } from 'react-native';
import { Text } from '@/components/ui';
import { attempt } from '@/stores/feedback';
import { TYPE, usePalette } from '@/theme';
import type { HitFinder } from '../search/terms';
import { markHits, spanText, type Span } from './spans';

interface RichTextProps extends ComponentProps<typeof Text> {
  spans: Span[];
  findHits: HitFinder;
}

/** Styled text, with what was searched for marked in lime. */
export function RichText({ spans, findHits, variant, colour, ...text }: RichTextProps) {
  const { lime } = usePalette();
  return (
    <Text variant={variant} colour={colour} {...text}>
      {markHits(spans, findHits(spanText(spans))).map(({ href, ...span }, index) => (
        <Text
          key={index}
          variant={span.code ? 'mono' : variant}
          colour={span.isHit ? 'onLime' : href ? 'accent' : colour}
          role={href ? 'link' : undefined}
          onPress={href ? () => attempt(() => Linking.openURL(href)) : undefined}
          testID={span.isHit ? 'hit' : undefined}
          style={[
            span.strong && { fontFamily: TYPE.heading.fontFamily, letterSpacing: 0.2 },
            // No bundled font has italics, and an iPhone does not make them up.
            span.em && { fontFamily: 'System', fontStyle: 'italic', fontWeight: span.strong ? '700' : '400' },
            href ? { textDecorationLine: 'underline' } : null,
            span.del && { textDecorationLine: 'line-through' },
            span.isHit && { backgroundColor: lime },
          ]}
        >
          {span.text}
        </Text>
      ))}
    </Text>
  );
}
