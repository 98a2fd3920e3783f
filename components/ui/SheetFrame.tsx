import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, usePalette, WIDEST } from '@/theme';
import { IconButton } from './Button';
import { Coverable, OnceUncovered, useCover } from './Cover';
import { Column, Row } from './Layout';
import { SheetWindow } from './SheetWindow';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): unknown;
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Keeps its full height, for content that changes as the user types. */
  tall?: boolean;
}

export function SheetFrame({ title, onClose, children, footer, tall, overlay }: SheetProps & { overlay?: ReactNode }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { covered } = useCover();
  return (
    <OnceUncovered>
      <SheetWindow label={covered ? 'Crosscheck' : title} onRequestClose={() => covered || onClose()}>
        <Coverable>
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24, backgroundColor: palette.scrim }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <Column
              style={[
                styles.panel,
                tall && { flex: 1 },
                {
                  backgroundColor: palette.page,
                  borderColor: palette.barEdge,
                  paddingBottom: Math.max(insets.bottom, 16),
                },
              ]}
            >
              <Row style={styles.inset}>
                <Text variant="figure" role="heading" grow>
                  {title}
                </Text>
                <IconButton icon="times" label="Close" onPress={onClose} />
              </Row>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.inset, { gap: 12, paddingBottom: 8 }]}
              >
                {children}
              </ScrollView>
              {footer ? <Column style={styles.inset}>{footer}</Column> : null}
            </Column>
          </KeyboardAvoidingView>
          {overlay}
        </Coverable>
      </SheetWindow>
    </OnceUncovered>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    paddingTop: 16,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  inset: { paddingHorizontal: GUTTER },
});
