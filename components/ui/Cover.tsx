import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { PaletteContext, PALETTES, usePalette, WIDEST, type Palette } from '@/theme';
import { BrandMark } from './BrandMark';
import { createLayers } from './layers';

interface CoverState {
  covered: boolean;
  /** What stands on the cover, such as the lock screen. Without it, the cover shows the app's icon. */
  screen?: ReactNode;
}

const CoverContext = createContext<CoverState & { palette: Palette }>({
  covered: false,
  palette: PALETTES.light,
});

export const useCover = (): CoverState => use(CoverContext);

/** There, `visibility` hides content from the eye, the keyboard and screen readers alike. */
const IN_BROWSER = Platform.OS === 'web';

const useIsFrontLayer = createLayers();

function CoverFace({ blank }: { blank?: boolean }) {
  // A sheet that opened from a dark card would lend the cover that card's colours.
  const { screen, palette } = use(CoverContext);
  return (
    <View style={[StyleSheet.absoluteFill, styles.face, { backgroundColor: palette.page }]}>
      <PaletteContext value={palette}>
        {screen && !blank ? <View style={styles.screen}>{screen}</View> : <BrandMark />}
      </PaletteContext>
    </View>
  );
}

/**
 * While the app is covered, its children stay mounted but cannot be seen, touched or read out. Nothing in the app can
 * be drawn above a native modal, so the content of every modal goes in one of these.
 */
export function Coverable({ children }: { children: ReactNode }) {
  const { covered } = useCover();
  const isFront = useIsFrontLayer();
  return (
    <>
      {/* If it could be flattened away, hiding it would detach its children and so close their modals. */}
      <View collapsable={false} aria-hidden={covered && !IN_BROWSER} style={[styles.fill, covered && styles.hidden]}>
        {children}
      </View>
      {/* A phone decides for itself which modal is in front, and exposes only that. A browser exposes them all. */}
      {covered && <CoverFace blank={IN_BROWSER && !isFront} />}
    </>
  );
}

/** What is asked for behind the cover mounts after it, so that it cannot speak, act or take the keyboard till then. */
export function OnceUncovered({ children }: { children: ReactNode }) {
  const { covered } = useCover();
  const [released, setReleased] = useState(!covered);
  if (!released && !covered) setReleased(true);
  return released && children;
}

/** Covers the whole app, with its open sheets, and loses nothing that was typed. */
export function AppCover({ covered, screen, children }: CoverState & { children: ReactNode }) {
  const palette = usePalette();
  const hasScreen = covered && Boolean(screen);
  useEffect(() => {
    if (hasScreen) Keyboard.dismiss();
  }, [hasScreen]);

  return (
    <CoverContext value={{ covered, screen, palette }}>
      <Coverable>
        <OnceUncovered>{children}</OnceUncovered>
      </Coverable>
      {/* Only a window of its own keeps Android's back gesture and a plugged-in keyboard from what is behind. */}
      {hasScreen && Platform.OS === 'android' && (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
          <CoverFace />
        </Modal>
      )}
    </CoverContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With `display: none` a phone would drop the native views, and with them scroll positions and open sheets.
  hidden: { opacity: 0, pointerEvents: 'none', ...(IN_BROWSER && { visibility: 'hidden' }) },
  face: { alignItems: 'center', justifyContent: 'center' },
  screen: { flex: 1, width: '100%', maxWidth: WIDEST },
});
