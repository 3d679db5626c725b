import { useTranslation } from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type { SimulatorStatus } from '../../store/statusStore';

const TONES = { checking: 'muted', online: 'good', busy: 'warning', offline: 'error' } as const;

export default function SimulatorStatusPill({ state }: Pick<SimulatorStatus, 'state'>) {
  const { t } = useTranslation();
  return <StatusPill text={t(`status.${state}`)} tone={TONES[state]} />;
}
