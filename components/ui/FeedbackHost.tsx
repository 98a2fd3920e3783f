import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useFeedback } from '@/stores/feedback';
import { GUTTER, PALETTES, RADIUS, usePalette, WIDEST } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { useCover } from './Cover';
import { createLayers } from './layers';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

const TOAST_MS = 3000;
const UNDO_MS = 8000;

const useIsNewestHost = createLayers();

function Toast() {
  const toast = useFeedback((state) => state.toast);
  const { ink } = usePalette();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.undo ? UNDO_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const undo = () => {
    hideToast();
    return toast.undo?.();
  };
  return (
    <View
      style={{
        position: 'absolute',
        bottom: bottom + 96,
        width: '100%',
        maxWidth: WIDEST,
        alignSelf: 'center',
        paddingHorizontal: GUTTER,
        pointerEvents: toast.undo ? 'auto' : 'none',
      }}
    >
      <Card
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          backgroundColor: ink,
          minHeight: 52,
          borderRadius: RADIUS.field,
          // In the dark it has the colour of the cards beneath it.
          borderColor: PALETTES.dark.outline,
          paddingVertical: 6,
          paddingLeft: 16,
          paddingRight: 6,
        }}
      >
        <Text variant="compact" colour="onInk" role="status" grow>
          {toast.text}
        </Text>
        {toast.undo && <Button small label="Undo" onPress={undo} />}
      </Card>
    </View>
  );
}

function Dialog() {
  const dialog = useFeedback((state) => state.dialog);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = confirmLabel ? 'Cancel' : 'OK', destructive, answer } = dialog;
  const footer = (
    <>
      {confirmLabel ? (
        <Button kind={destructive ? 'destroy' : 'main'} label={confirmLabel} onPress={() => answer(true)} />
      ) : null}
      <Button kind="outline" label={cancelLabel} onPress={() => answer(false)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(false)} footer={footer}>
      <Text colour="soft">{message}</Text>
    </SheetFrame>
  );
}

/** Shows the toast and the dialog. Only the newest host does, because nothing behind a sheet can appear above it. */
export function FeedbackHost() {
  const isNewest = useIsNewestHost();
  // A toast is read aloud as it appears, so it waits for the cover to lift.
  const { covered } = useCover();
  return (
    isNewest && (
      <>
        {!covered && <Toast />}
        <Dialog />
      </>
    )
  );
}
