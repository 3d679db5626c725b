import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import Dialog from '../../components/overlay/Dialog';
import { useOverlay } from '../../components/overlay/overlayContext';
import type { OnProgress } from '../../services/storage/pacing';
import { themedStyles } from '../../theme/useTheme';

/** Returns the way to run long work behind a progress bar, which opens with the work's first report. */
export function useProgressDialog() {
  const show = useOverlay();
  return async function withProgress<Result>(
    title: string,
    work: (onProgress: OnProgress) => Promise<Result>,
  ) {
    const percent = createStore(() => 0);
    let close: (() => void) | undefined;
    try {
      return await work((fraction) => {
        close ??= show(<ProgressDialog title={title} percent={percent} />);
        percent.setState(Math.round(fraction * 100));
      });
    } finally {
      close?.();
    }
  };
}

function ProgressDialog({ title, percent }: { title: string; percent: StoreApi<number> }) {
  const styles = useStyles();
  const now = useStore(percent);
  return (
    <Dialog title={title} locked>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={now}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${now}%` }]} />
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { overflow: 'hidden', borderRadius: 5, backgroundColor: theme.border },
  bar: { height: 10, backgroundColor: theme.accent },
}));
