import Toast from '../../components/Toast';
import { useToasts } from '../../hooks/useStores';

export default function CurrentToast() {
  const { toast, dismiss } = useToasts((state) => state);
  return toast && <Toast {...toast} onDismiss={dismiss} />;
}
