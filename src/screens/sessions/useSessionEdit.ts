import type { Session } from '../../domain/session';
import { useStores } from '../../hooks/useStores';
import { isoNow } from '../../services/clock';

type Edit = (latest: Session) => Pick<Session, 'note' | 'marks'>;

/** Returns the way to save an instructor's edit, whose date decides between two copies in a restore. */
export function useSessionEdit(sessionId: string) {
  const { history, services } = useStores();
  return (edit: Edit) =>
    history
      .getState()
      .update(sessionId, (latest) => ({ ...latest, ...edit(latest), updatedAt: isoNow(services.clock) }));
}
