import type { ReactNode } from 'react';
import { BrandMark, Column, Screen } from '@/components/ui';

/** Centres a keypad. With no way back it is the lock screen, and carries the app's icon in place of a bar. */
export function PinPage({ onBack, children }: { onBack?(): void; children: ReactNode }) {
  return (
    <Screen kind={onBack ? 'pushed' : 'bare'} title="Security" onBack={onBack}>
      <Column gap={16} align="center" style={{ flexGrow: 1, justifyContent: 'center' }}>
        {!onBack && <BrandMark />}
        {children}
      </Column>
    </Screen>
  );
}
