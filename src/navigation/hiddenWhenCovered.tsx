import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '../theme/metrics';

const HIDDEN = Platform.select<object>({ web: { visibility: 'hidden' } });

function Cover({ children }: PropsWithChildren) {
  return <View style={[layout.fill, !useIsFocused() && HIDDEN]}>{children}</View>;
}

/** A screen layout that keeps a browser's keyboard off covered screens, while their lists keep their place. */
export const hiddenWhenCovered = ({ children }: PropsWithChildren) => <Cover>{children}</Cover>;
