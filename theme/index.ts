import { createContext, use } from 'react';
import { PALETTES } from './palette';

export * from './palette';
export * from './type';

export const RADIUS = { tag: 10, field: 14, card: 20, sheet: 24, full: 999 };

/** The page's side margin. */
export const GUTTER = 20;
/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
/** Sheets and messages stay phone-sized on a wider screen. */
export const WIDEST = 430;

export const PaletteContext = createContext(PALETTES.light);

/** The colours of the surface that the caller stands on: inside a dark card they are the dark ones. */
export const usePalette = () => use(PaletteContext);
