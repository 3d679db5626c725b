import { provided } from '../../components/provided';
import { durationSec } from '../../domain/plan';
import { useSession } from '../../hooks/useStores';
import type { LiveLesson } from '../../services/session/liveLesson';

/** For the parts of the console, which exist only while there is a lesson. */
export const useLesson = <Slice>(selector: (lesson: LiveLesson) => Slice) =>
  useSession((state) => selector(provided(state.lesson)));

export const useDispatch = () => useSession((state) => state.dispatch);

/** The pad works only while the lesson runs. */
export const isRunning = ({ session }: LiveLesson) => session.state === 'running';

/** The scenario and the tiles work in a pause too. */
export const isLinked = ({ session }: LiveLesson) =>
  session.state === 'running' || session.state === 'paused';

export const secondsLeft = ({ session, shownSec }: LiveLesson) =>
  Math.max(0, durationSec(session.planSnapshot) - shownSec);
