import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Headline from '../../components/Headline';
import Screen from '../../components/Screen';
import PlanStrip from '../../components/timeline/PlanStrip';
import { findCar } from '../../domain/simulator';
import { scenarioText, setupFacts } from '../../i18n/phrases';
import { layout } from '../../theme/metrics';
import ConsoleHeader from './ConsoleHeader';
import { useDispatch, useLesson } from './useLesson';

/** What is about to be driven, and the one large Start. */
export default function ReadyView() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { session, simulator, starting, scenario } = useLesson((lesson) => lesson);
  const plan = session.planSnapshot;
  const isReady = session.state === 'ready';
  const car = findCar(simulator.cars, plan.carCode);

  return (
    <Screen kind="form" header={<ConsoleHeader />}>
      <Card style={styles.summary}>
        <Headline title={plan.title} detail={scenarioText(t, scenario)} />
        {setupFacts(t, { ...session, carLabel: car?.label }).map(([name, value]) => (
          <View key={name} accessible style={layout.columns}>
            <AppText ink="muted">{name}</AppText>
            <AppText style={styles.value}>{value}</AppText>
          </View>
        ))}
        <PlanStrip plan={plan} withAxis />
      </Card>
      {isReady && !car && (
        <Banner
          title={t('console.pickCar')}
          text={t(
            simulator.cars.length === 0
              ? 'console.noCars'
              : plan.carCode
                ? 'console.carMissing'
                : 'console.carUnset',
          )}
        >
          {simulator.cars.map(({ code, label }) => (
            <Button
              key={code}
              glyph="car-side"
              label={label}
              onPress={() => dispatch({ type: 'pickCar', carCode: code })}
            />
          ))}
        </Banner>
      )}
      <Button
        kind="main"
        glyph="play"
        label={t('console.start')}
        busy={!isReady || starting}
        disabled={!isReady || !car}
        onPress={() => dispatch({ type: 'start' })}
        style={styles.start}
      />
      {starting && (
        <AppText variant="detail" ink="muted" centered>
          {t('console.starting')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  value: { flex: 1, textAlign: 'right', fontWeight: '700' },
  start: { minHeight: 72 },
});
