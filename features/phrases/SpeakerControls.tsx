import { Platform } from 'react-native';
import { IconTile, Problem, Tap, Text } from '@/components/ui';
import type { Phrase } from './packs';
import type { Speaker } from './useSpeaker';

const NO_SOUND_HINT = Platform.select({
  ios: 'No sound? Turn off silent mode and raise the volume.',
  default: 'No sound? Raise the media volume.',
});

interface SpeakerProps {
  speaker: Speaker;
  phrase: Phrase;
}

export function SpeakerButton({ speaker, phrase, size = 48 }: SpeakerProps & { size?: number }) {
  const speaking = speaker.current?.id === phrase.id && !speaker.current.problem;
  return (
    <Tap
      aria-label={speaking ? 'Stop speaking' : `Speak: ${phrase.source}`}
      onPress={() => (speaking ? speaker.stop() : speaker.play(phrase))}
    >
      <IconTile round size={size} icon="volume" tone={speaking ? 'lime' : 'good'} />
    </Tap>
  );
}

/** Why this phrase is not being heard. */
export function SpeakerNote({ speaker: { current }, phrase }: SpeakerProps) {
  if (current?.id !== phrase.id) return null;
  return current.problem ? (
    <Problem text={current.problem} />
  ) : (
    <Text variant="support" colour="soft">
      {NO_SOUND_HINT}
    </Text>
  );
}
