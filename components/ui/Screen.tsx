import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TARGET, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 96;

interface ScreenProps {
  title?: string;
  /** A tab has a large title and leaves room for the tab bar. A pushed screen has a back button. `bare` has no bar. */
  kind?: 'tab' | 'pushed' | 'bare';
  subtitle?: string;
  /** Round buttons at the right of the title. */
  actions?: ReactNode;
  onBack?(): unknown;
  /** Stays under the title while the content scrolls. */
  pinned?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself; pad that with `useListPadding`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A link can open a screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Padding that keeps scrolling content clear of the edges, the home bar and the tab bar. */
export function useListPadding(kind: ScreenProps['kind'] = 'pushed') {
  return {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: useSafeAreaInsets().bottom + (kind === 'tab' ? TAB_BAR_CLEARANCE : 24),
  };
}

export function Screen({
  title,
  kind = 'pushed',
  subtitle,
  actions,
  onBack = goBack,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const padding = useListPadding(kind);
  const pushed = kind === 'pushed';
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: usePalette().page }}>
      <Column gap={8} style={{ paddingHorizontal: GUTTER, paddingTop: insets.top + 12, paddingBottom: 8 }}>
        {kind !== 'bare' && (
          <Row gap={8} style={{ minHeight: TARGET }}>
            {pushed && <IconButton icon="angle-left-b" label="Back" onPress={onBack} />}
            <Column grow gap={0}>
              <Text variant={pushed ? 'heading' : 'title'} role="heading" centred={pushed} numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="support" colour="soft" centred={pushed}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <Row gap={8} style={{ minWidth: TARGET }}>
              {actions}
            </Row>
          </Row>
        )}
        {pinned}
      </Column>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[padding, { gap: 20, flexGrow: 1 }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {footer ? (
        <Column style={{ paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: Math.max(insets.bottom, 14) }}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}
