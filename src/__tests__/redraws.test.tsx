import { screen } from '@testing-library/react-native';
import { aCandidate } from '../../test/builders';
import { pass, renderApp, startLesson } from '../../test/phone/renderApp';
import { largestPlan } from '../../test/school';

type Instance = typeof screen.UNSAFE_root;

/** The outermost components that render during the work: those with the same props and new output. */
async function redrawnBy(work: () => Promise<void>) {
  const propsBefore = new Map(
    screen.UNSAFE_root.findAll(() => true).map((instance) => [instance, instance.props]),
  );
  await work();
  const isNew = (instance: Instance) => propsBefore.get(instance) !== instance.props;
  const search = (instance: Instance): string[] => {
    const children = instance.children.filter((child) => typeof child !== 'string');
    return children.some(isNew) ? [(instance.type as { name: string }).name] : children.flatMap(search);
  };
  return search(screen.UNSAFE_root);
}

test('a tick redraws the clock, the countdown to the next event and the playhead, and nothing else', async () => {
  const plan = largestPlan(1, aCandidate().id);
  const afterTheTest = ({ atSec }: { atSec: number }) => atSec > 30;
  await renderApp({
    ...plan,
    failures: plan.failures.filter(afterTheTest),
    disturbances: plan.disturbances.filter(afterTheTest),
  });
  await startLesson();
  for (let tick = 0; tick < 3; tick++) await pass(1000);

  // One of these ticks also saves the lesson.
  for (let tick = 0; tick < 5; tick++) {
    expect(await redrawnBy(() => pass(1000))).toEqual(['CountdownRing', 'TimeUntil', 'Playhead']);
  }
});
