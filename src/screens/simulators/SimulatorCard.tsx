import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Headline from '../../components/Headline';
import { formatAddress } from '../../domain/address';
import type { Simulator } from '../../domain/simulator';
import { useSession, useSimulators, useStatus } from '../../hooks/useStores';
import { dayText } from '../../i18n/dates';
import type { Translate } from '../../i18n/i18n';
import type { SimulatorStatus } from '../../store/statusStore';
import { layout } from '../../theme/metrics';
import DeleteDialog from '../shared/DeleteDialog';
import RecordMenu from '../shared/RecordMenu';
import SimulatorStatusPill from './SimulatorStatusPill';

/** Why a simulator cannot be used now, and what to do about it. */
function troubleText(t: Translate, status: SimulatorStatus | undefined, { lastSeenAt }: Simulator) {
  if (status?.state === 'busy') return t('link.busy');
  if (status?.state !== 'offline') return undefined;
  const cause = t(`link.${status.failure}`);
  return lastSeenAt ? `${cause} ${t('simulators.lastSeen', { day: dayText(t, lastSeenAt) })}` : cause;
}

export default function SimulatorCard({ simulator, onEdit }: { simulator: Simulator; onEdit: () => void }) {
  const { t } = useTranslation();
  const status = useStatus((state) => state.statuses[simulator.id]);
  const test = useStatus((state) => state.test);
  const remove = useSimulators((state) => state.remove);
  const isLive = useSession((state) => state.lesson?.simulator.id === simulator.id);
  const trouble = isLive ? t('simulators.live') : troubleText(t, status, simulator);

  return (
    <Card role="group" aria-label={simulator.name} style={layout.grow}>
      <View style={[layout.bleedRight, layout.grow]}>
        <Headline leading={<Disc glyph="desktop" />} title={simulator.name} detail={formatAddress(simulator)}>
          <View style={styles.statusAndMenu}>
            <SimulatorStatusPill state={status?.state ?? 'checking'} />
            <RecordMenu
              name={simulator.name}
              actions={[{ glyph: 'pen', label: t('common.edit'), onPress: onEdit }]}
              deletion={
                <DeleteDialog
                  name={simulator.name}
                  message={t('common.sessionsKept')}
                  onDelete={() => remove(simulator.id)}
                />
              }
              isLive={isLive}
            />
          </View>
        </Headline>
      </View>
      <View style={layout.row}>
        <View aria-live="polite" style={[layout.wrap, layout.fill]}>
          {trouble === undefined &&
            simulator.cars.map((car) => <Badge key={car.code} text={car.label} tone="hazard" />)}
          <AppText variant="detail" ink="muted" style={layout.shrink}>
            {trouble ?? (simulator.model && t('simulators.model', { model: simulator.model }))}
          </AppText>
        </View>
        <Button label={t('simulators.test')} onPress={() => test(simulator)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ statusAndMenu: { flexDirection: 'row', alignItems: 'center' } });
