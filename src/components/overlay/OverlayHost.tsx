import { useMemo, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { newId } from '../../domain/ids';
import { layout } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';
import { LayerContext, OverlaysContext, type LayerControls, type Overlays } from './overlayContext';

interface Layer extends LayerControls {
  owner: string;
  theme: Theme;
  content: ReactNode;
  dismiss: () => void;
}

/**
 * Stacks every sheet and dialog in one Modal, which traps the focus and reports Escape and the back button.
 * One, because iOS refuses to present a Modal while another is closing, as when a menu leads to a question.
 */
export default function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const top = layers.at(-1);

  const overlays = useMemo((): Overlays => {
    const remove = (matches: (layer: Layer) => boolean) =>
      setLayers((open) => (open.some(matches) ? open.filter((layer) => !matches(layer)) : open));
    return {
      open(owner, theme, content) {
        const titleId = newId();
        const close = () => remove((layer) => layer.titleId === titleId);
        let dismiss = close;
        const onDismiss = (handler: () => void) => {
          dismiss = handler;
        };
        const layer = { titleId, owner, theme, content, close, onDismiss, dismiss: () => dismiss() };
        // An owner has one layer at a time, so a double tap opens nothing twice.
        setLayers((open) => [...open.filter((other) => other.owner !== owner), layer]);
        return close;
      },
      closeAllOf: (owner) => remove((layer) => layer.owner === owner),
    };
  }, []);

  return (
    <OverlaysContext value={overlays}>
      <View aria-hidden={top !== undefined} style={layout.fill}>
        {children}
      </View>
      {top && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          aria-labelledby={top.titleId}
          onRequestClose={top.dismiss}
        >
          <GestureHandlerRootView>
            {layers.map((layer) => (
              <View key={layer.titleId} aria-hidden={layer !== top} style={layout.overlay}>
                <ThemeContext value={layer.theme}>
                  <LayerContext value={layer}>{layer.content}</LayerContext>
                </ThemeContext>
              </View>
            ))}
          </GestureHandlerRootView>
        </Modal>
      )}
    </OverlaysContext>
  );
}
