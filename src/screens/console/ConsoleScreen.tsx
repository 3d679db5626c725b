import { useEffect } from 'react';
import Screen from '../../components/Screen';
import { useSession } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { consoleTheme } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';
import ControlDesk from './ControlDesk';
import ReadyView from './ReadyView';
import RefusalView from './RefusalView';
import { useDispatch } from './useLesson';

export default function ConsoleScreen({ navigation }: ScreenProps<'Console'>) {
  const dispatch = useDispatch();
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch({ type: 'leave' })),
    [navigation, dispatch],
  );
  return (
    <ThemeContext value={consoleTheme}>
      <CurrentView />
    </ThemeContext>
  );
}

function CurrentView() {
  const state = useSession(({ lesson }) => lesson?.session.state);
  const refusal = useSession(({ refusal }) => refusal);
  if (state === 'connecting' || state === 'ready') return <ReadyView />;
  if (state !== undefined) return <ControlDesk />;
  return refusal ? <RefusalView {...refusal} /> : <Screen kind="console" />;
}
