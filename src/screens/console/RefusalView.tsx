import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useSession } from '../../hooks/useStores';
import { useStack } from '../../navigation/routes';
import type { LessonRequest } from '../../services/session/liveLesson';
import type { LinkFailure } from '../../services/simulator/linkFailure';
import OpenSettingsButton from '../simulators/OpenSettingsButton';

/** Why the lesson could not begin, and the next step. */
export default function RefusalView({ request, failure }: { request: LessonRequest; failure: LinkFailure }) {
  const { t } = useTranslation();
  const stack = useStack();
  const open = useSession((state) => state.open);
  const title = t('console.couldNotStart');
  useAnnouncement(title);
  // iOS may refuse the first connection while its own prompt is up.
  useAppState((state) => state === 'active' && failure === 'maybeDenied' && open(request));

  return (
    <Screen
      kind="form"
      header={<ScreenHeader title={request.simulator.name} onBack={() => stack.goBack()} />}
    >
      <EmptyState glyph="unlink" tone="error" title={title} hint={t(`link.${failure}`)}>
        <Button kind="main" glyph="redo" label={t('common.tryAgain')} onPress={() => open(request)} />
        {failure === 'maybeDenied' && <OpenSettingsButton />}
      </EmptyState>
    </Screen>
  );
}
