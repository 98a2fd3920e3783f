import type { ComponentProps } from 'react';
import { Text } from '@/components/ui';
import type { PhraseLanguage } from './languages';

/** Text in a phrasebook language: in the system font, in its own direction, and marked for screen readers. */
export function Translation({ language, style, ...text }: ComponentProps<typeof Text> & { language: PhraseLanguage }) {
  return (
    <Text
      variant="foreign"
      accessibilityLanguage={language.tag}
      style={[language.rtl && { writingDirection: 'rtl', textAlign: text.centred ? 'center' : 'right' }, style]}
      {...text}
    />
  );
}
