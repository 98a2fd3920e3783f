import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
import { Row, Sheet, Tap, Text } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { lowest } from '@/lib/lists';
import type { ManualDoc } from '../manual';
import { contentsOf } from '../store';
import { headingSpans, spanText } from './spans';

const ROW_HEIGHT = 48;
const SCREEN_SHARE = 0.65;

interface ContentsSheetProps {
  manual: ManualDoc;
  onPick(passageId: number): void;
  onClose(): void;
}

export function ContentsSheet({ manual, onPick, onClose }: ContentsSheetProps) {
  const { height, fontScale } = useWindowDimensions();
  const entries = useLiveQuery(contentsOf, manual.docNo);
  if (!entries) return null;
  const topLevel = lowest(entries, ({ level }) => level)?.level ?? 1;
  return (
    <Sheet title="Contents" onClose={onClose}>
      {entries.length === 0 ? (
        <Text colour="soft">This manual has no headings. Use its search to find your place.</Text>
      ) : (
        <View style={{ height: Math.min(entries.length * ROW_HEIGHT * fontScale, height * SCREEN_SHARE) }}>
          <FlashList
            nestedScrollEnabled
            data={entries}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item: { id, heading, level, page } }) => (
              <Tap onPress={() => onPick(id)} style={{ minHeight: ROW_HEIGHT, paddingLeft: (level - topLevel) * 16 }}>
                <Row>
                  <Text grow variant={level === topLevel ? 'strong' : 'body'} numberOfLines={2}>
                    {spanText(headingSpans(heading, manual.format))}
                  </Text>
                  <Text variant="mono" colour="soft">
                    {page}
                  </Text>
                </Row>
              </Tap>
            )}
          />
        </View>
      )}
    </Sheet>
  );
}
