import { createContext, useCallback, useContext, useEffect, useId, type ReactNode } from 'react';
import type { Theme } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { provided } from '../provided';

export interface Overlays {
  open: (owner: string, theme: Theme, content: ReactNode) => () => void;
  closeAllOf: (owner: string) => void;
}

export interface LayerControls {
  /** The id for the layer's heading, which names the dialog. */
  titleId: string;
  close: () => void;
  /** Replaces what Escape and Android's back button do, which is to close. */
  onDismiss: (handler: () => void) => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);
export const LayerContext = createContext<LayerControls | null>(null);

/** Returns `show`, which opens a sheet or dialog in the caller's theme, for as long as the caller lives. */
export function useOverlay() {
  const overlays = provided(useContext(OverlaysContext));
  const theme = useTheme();
  const owner = useId();
  useEffect(() => () => overlays.closeAllOf(owner), [overlays, owner]);
  return useCallback((content: ReactNode) => overlays.open(owner, theme, content), [overlays, owner, theme]);
}

/** For the content of a sheet or dialog. */
export const useLayer = () => provided(useContext(LayerContext));
