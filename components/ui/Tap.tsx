import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Feel } from '@/services';
import { attempt } from '@/stores/feedback';
import { TARGET } from '@/theme';

interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that it returns is pending, further presses are ignored. Its failure is shown. */
  onPress(): unknown;
  feel?: Feel;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Shown in place of the children while that promise is pending. */
  whileBusy?: ReactNode;
}

/** The base of everything pressable: a thumb-sized target that dims and gives a haptic. */
export function Tap({ onPress, feel = 'press', role = 'button', style, children, whileBusy, ...rest }: TapProps) {
  const { haptic } = useServices();
  const [busy, setBusy] = useState(false);
  // A second press can arrive before the state above has rendered.
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    haptic(feel);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy((running.current = true));
    await result.finally(() => setBusy((running.current = false)));
  }

  return (
    <Pressable
      role={role}
      aria-busy={busy}
      onPress={() => attempt(press)}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.7 },
      ]}
      {...rest}
    >
      {(busy && whileBusy) || children}
    </Pressable>
  );
}
