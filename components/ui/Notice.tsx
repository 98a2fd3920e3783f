import type { ReactNode } from 'react';
import { RADIUS, usePalette } from '@/theme';
import { Icon, type IconName } from '../icons/Icon';
import { Column, Row } from './Layout';
import { TONES } from './Tag';
import { Text } from './Text';

const ICONS = { plain: 'info-circle', good: 'check', warning: 'exclamation-triangle' } satisfies Record<
  string,
  IconName
>;

interface NoticeProps {
  text: string;
  title?: string;
  /** `warning` is for a problem that the user can fix. */
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Small buttons that lead on. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'plain', icon = ICONS[tone], children }: NoticeProps) {
  const { fill, text: colour } = TONES[tone];
  return (
    <Row align="flex-start" style={{ backgroundColor: usePalette()[fill], borderRadius: RADIUS.field, padding: 12 }}>
      <Icon name={icon} size={18} colour={colour} />
      <Column grow gap={4}>
        {title ? (
          <Text variant="action" colour={colour}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'support' : 'compact'} colour={colour}>
          {text}
        </Text>
        {children ? (
          <Row wrap style={{ marginTop: 6 }}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}
