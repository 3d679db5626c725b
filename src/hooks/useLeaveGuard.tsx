import { useNavigation, usePreventRemove } from '@react-navigation/native';
import DiscardDialog from '../components/overlay/DiscardDialog';
import { useOverlay } from '../components/overlay/overlayContext';

/** Asks before the screen is left, by any way, with something unsaved that `trySave` cannot save. */
export function useLeaveGuard(hasUnsaved: boolean, trySave = () => Promise.resolve(false)) {
  const navigation = useNavigation();
  const show = useOverlay();
  usePreventRemove(hasUnsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    void trySave().then((isSaved) => (isSaved ? leave() : show(<DiscardDialog onDiscard={leave} />)));
  });
}
