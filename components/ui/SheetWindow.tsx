import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useEntrance } from '../motion/Entrance';

interface SheetWindowProps {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** iOS loses a modal that opens while another closes, or closes with one above it, and then takes no touches. */
function OverlayWindow({ onRequestClose, children }: SheetWindowProps) {
  const opacity = useEntrance(200);
  // Unlike a modal, an overlay would open behind the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Animated.View onAccessibilityEscape={onRequestClose} style={[StyleSheet.absoluteFill, { opacity }]}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ label, ...rest }: SheetWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      {...rest}
    />
  );
}

/** Draws its children above the whole app. */
export const SheetWindow = Platform.OS === 'ios' ? OverlayWindow : ModalWindow;
