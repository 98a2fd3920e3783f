import type { ReactNode } from 'react';
import { RADIUS, usePalette } from '@/theme';
import type { IconName } from '../icons/Icon';
import { Column } from './Layout';
import { IconTile } from './Rows';
import { Text } from './Text';

/** Stands where a list would be, and says what to do next. The children are its buttons. */
export function Empty({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}) {
  return (
    <Column
      gap={20}
      style={{
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: usePalette().outline,
        borderRadius: RADIUS.card,
        padding: 24,
      }}
    >
      <Column align="center">
        <IconTile icon={icon} size={52} round />
        <Text variant="figure" role="heading" aria-level={2} centred>
          {title}
        </Text>
        <Text colour="soft" centred>
          {text}
        </Text>
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}
