import { Row, Tap, Text } from '@/components/ui';
import { counted, dotted } from '@/lib/text';
import { RADIUS, usePalette, type Colour } from '@/theme';
import { GRADES, nextInterval, type Flashcard, type Grade } from '../rules';

export const GRADE_LOOKS: Record<Grade, { label: string; fill: Colour; text: Colour }> = {
  again: { label: 'Again', fill: 'amber', text: 'onAmber' },
  good: { label: 'Good', fill: 'lime', text: 'onLime' },
  easy: { label: 'Easy', fill: 'field', text: 'ink' },
};

/** Each says when the card would come back, unless this is practice, which moves nothing. */
export function GradeButtons({
  card,
  isPractice,
  onGrade,
}: {
  card: Flashcard;
  isPractice: boolean;
  onGrade(grade: Grade): unknown;
}) {
  const palette = usePalette();
  return (
    <Row gap={8} align="stretch">
      {GRADES.map((grade) => {
        const { label, fill, text } = GRADE_LOOKS[grade];
        const wait = !isPractice && counted(nextInterval(card, grade), 'day');
        return (
          <Tap
            key={grade}
            aria-label={dotted(label, wait)}
            onPress={() => onGrade(grade)}
            style={{ flex: 1, minHeight: 56, borderRadius: RADIUS.full, backgroundColor: palette[fill] }}
          >
            <Text variant="heading" colour={text} centred>
              {label}
            </Text>
            {wait ? (
              <Text variant="caption" colour={text} centred>
                {wait}
              </Text>
            ) : null}
          </Tap>
        );
      })}
    </Row>
  );
}
