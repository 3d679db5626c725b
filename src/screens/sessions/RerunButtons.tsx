import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useOverlay } from '../../components/overlay/overlayContext';
import { formatOffset } from '../../domain/offsets';
import { useHistory } from '../../hooks/useStores';
import { sortedSessions } from '../../store/selectors';
import SimulatorPicker from '../simulators/SimulatorPicker';
import type { DebriefProps } from './debriefProps';

/** Runs a session's snapshot from the start or, after a lost link, from where it stood. */
export default function RerunButtons({ session, log, candidate }: DebriefProps) {
  const { t } = useTranslation();
  const show = useOverlay();
  const canContinue = useHistory(
    (state) =>
      session.endReason === 'connection_lost' &&
      !sortedSessions(state).some((later) => later.continuedFrom?.sessionId === session.id),
  );
  const request = { plan: session.planSnapshot, candidate };
  return (
    <>
      {canContinue && (
        <Button
          kind="main"
          glyph="play"
          label={t('sessions.continue', { time: formatOffset(session.elapsedSec) })}
          onPress={() => show(<SimulatorPicker {...request} continues={{ session, log }} />)}
        />
      )}
      <Button
        kind={canContinue ? 'plain' : 'main'}
        glyph="redo"
        label={t('sessions.runAgain')}
        onPress={() => show(<SimulatorPicker {...request} />)}
      />
    </>
  );
}
