import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from './Notice';
import { Text } from './Text';

/** A phone's screen reader says nothing for the alert role alone. */
function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

/** What is wrong with the input above it. */
export function InputError({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text variant="support" colour="danger" role="alert" style={{ paddingLeft: 4 }}>
      {text}
    </Text>
  );
}

/** Why the thing that the user just tried did not work. */
export function Problem({ title, text }: { title?: string; text: string }) {
  useAnnouncement(text);
  return (
    <View role="alert">
      <Notice tone="warning" title={title} text={text} />
    </View>
  );
}
