import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/CardList';
import CornerButton from '../../components/CornerButton';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useStatusWatch } from '../../hooks/useStatusWatch';
import { useSimulators } from '../../hooks/useStores';
import { isEmpty, sortedSimulators } from '../../store/selectors';
import StorageBanner from '../shared/StorageBanner';
import TabScreen from '../shared/TabScreen';
import LocalNetworkBanner from './LocalNetworkBanner';
import NoSimulators from './NoSimulators';
import SimulatorCard from './SimulatorCard';
import SimulatorSheet from './SimulatorSheet';

export default function SimulatorsScreen() {
  const { t } = useTranslation();
  const show = useOverlay();
  const simulators = useSimulators(sortedSimulators);
  const hasNone = useSimulators(isEmpty);
  const add = () => show(<SimulatorSheet />);
  useStatusWatch(useIsFocused());

  return (
    <TabScreen title={t('simulators.title')}>
      <CardList
        items={simulators}
        renderCard={(simulator) => (
          // The screen owns the edit sheet, since a rotation rebuilds the cards.
          <SimulatorCard
            key={simulator.id}
            simulator={simulator}
            onEdit={() => show(<SimulatorSheet simulator={simulator} />)}
          />
        )}
        header={
          <>
            <StorageBanner />
            <LocalNetworkBanner />
          </>
        }
        empty={hasNone ? <NoSimulators onAdd={add} /> : null}
      />
      {!hasNone && <CornerButton label={t('simulators.add')} onPress={add} />}
    </TabScreen>
  );
}
