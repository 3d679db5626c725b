import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import { SCENARIO_ASPECTS } from '../../domain/scenario';
import { CONSOLE_TARGET, layout } from '../../theme/metrics';
import CurrentToast from '../shared/CurrentToast';
import DoubleTapShield from '../shared/DoubleTapShield';
import ConsoleHeader from './ConsoleHeader';
import CountdownRing from './CountdownRing';
import DeskLabel from './DeskLabel';
import DisturbancePad from './DisturbancePad';
import EndButton from './EndButton';
import EventList from './EventList';
import LightTiles from './LightTiles';
import LinkLostBanner from './LinkLostBanner';
import LiveCondition from './LiveCondition';
import MarksAndPause from './MarksAndPause';
import NextEventCard from './NextEventCard';
import ScenarioButtons from './ScenarioButtons';
import { useDeskShape } from './useDeskShape';
import { isLinked, useLesson } from './useLesson';

/** The running lesson. The controls keep their places, and the event list takes whatever room is left. */
export default memo(function ControlDesk() {
  const { t } = useTranslation();
  const { isTablet, hasTwoPanes, ringSize, keyHeight } = useDeskShape();
  const hasLink = useLesson(isLinked);
  const keyRow = [styles.keyRow, hasTwoPanes ? layout.fill : { height: keyHeight }];
  const header = (
    <View style={isTablet && styles.roomyHeader}>
      <ConsoleHeader>
        <EndButton />
      </ConsoleHeader>
    </View>
  );

  return (
    <Screen kind="console" header={header}>
      <View style={[styles.desk, hasTwoPanes && styles.panes, isTablet && styles.roomy]}>
        <View style={[styles.pane, styles.overview]}>
          <View style={[layout.row, styles.clockRow]}>
            <CountdownRing size={ringSize} />
            <View style={layout.fill}>{hasLink ? <NextEventCard /> : <LinkLostBanner />}</View>
          </View>
          <View style={layout.fill}>
            <EventList withTitle={isTablet} />
            <View style={[layout.overlay, styles.toast]}>
              <CurrentToast />
            </View>
          </View>
          {!isTablet && <ScenarioButtons />}
        </View>
        <View style={[styles.pane, hasTwoPanes && styles.controls]}>
          {isTablet && SCENARIO_ASPECTS.map((aspect) => <LiveCondition key={aspect} aspect={aspect} />)}
          {isTablet && <DeskLabel text={t('console.lights')} />}
          <LightTiles style={keyRow} />
          {isTablet && <DeskLabel text={t('timeline.disturbances')} />}
          <DisturbancePad style={keyRow} />
          <MarksAndPause />
        </View>
      </View>
      <DoubleTapShield />
    </Screen>
  );
});

const styles = StyleSheet.create({
  desk: { flex: 1, gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
  roomy: { columnGap: 24, paddingHorizontal: 24, paddingBottom: 24 },
  roomyHeader: { paddingHorizontal: 12, paddingVertical: 8 },
  panes: { flexDirection: 'row', columnGap: 12 },
  pane: { gap: 8 },
  overview: { flex: 4 },
  controls: { flex: 5 },
  clockRow: { gap: 12 },
  keyRow: { flexDirection: 'row', gap: 6, minHeight: CONSOLE_TARGET },
  toast: { justifyContent: 'flex-end', padding: 4 },
});
