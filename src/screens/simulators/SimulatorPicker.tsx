import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import MenuRow from '../../components/MenuRow';
import { useLayer, useOverlay } from '../../components/overlay/overlayContext';
import Sheet from '../../components/overlay/Sheet';
import { formatAddress } from '../../domain/address';
import type { Simulator } from '../../domain/simulator';
import { useAttempt } from '../../hooks/useAttempt';
import { useStatusWatch } from '../../hooks/useStatusWatch';
import { useSession, useSettings, useSimulators, useStatus, useStores } from '../../hooks/useStores';
import type { LessonRequest } from '../../services/session/liveLesson';
import { isEmpty, sortedSimulators } from '../../store/selectors';
import StorageBanner from '../shared/StorageBanner';
import LocalNetworkBanner from './LocalNetworkBanner';
import NoSimulators from './NoSimulators';
import SimulatorSheet from './SimulatorSheet';
import SimulatorStatusPill from './SimulatorStatusPill';

/** Asks where to run a lesson, and opens it there. A status dot never stands in the way. */
export default function SimulatorPicker(request: Omit<LessonRequest, 'simulator'>) {
  const { t } = useTranslation();
  const { close } = useLayer();
  const show = useOverlay();
  const attempt = useAttempt();
  const { session, settings, toasts } = useStores();
  const isLive = useSession((state) => state.lesson !== null);
  const hasNone = useSimulators(isEmpty);
  const statuses = useStatus((state) => state.statuses);
  const lastId = useSettings((state) => state.settings.lastSimulatorId);
  const lastUsedFirst = [...useSimulators(sortedSimulators)].sort(
    (a, b) => Number(b.id === lastId) - Number(a.id === lastId),
  );
  useStatusWatch(!isLive);

  function pick(simulator: Simulator) {
    close();
    toasts.getState().dismiss();
    session.getState().open({ ...request, simulator });
    if (simulator.id !== lastId) attempt(settings.getState().change({ lastSimulatorId: simulator.id }));
  }

  if (isLive) {
    return (
      <Sheet title={t('simulators.pick')}>
        <Banner title={t('console.oneAtATime')} text={t('console.oneAtATimeHint')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('simulators.pick')}>
      <StorageBanner />
      <LocalNetworkBanner />
      {hasNone && <NoSimulators onAdd={() => show(<SimulatorSheet />)} />}
      {lastUsedFirst.map((simulator) => {
        const state = statuses[simulator.id]?.state ?? 'checking';
        return (
          <MenuRow
            key={simulator.id}
            glyph="desktop"
            label={simulator.name}
            detail={formatAddress(simulator)}
            accessibilityHint={t(`status.${state}`)}
            onPress={() => pick(simulator)}
          >
            <SimulatorStatusPill state={state} />
          </MenuRow>
        );
      })}
    </Sheet>
  );
}
