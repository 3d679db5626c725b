import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import App from '../../App';
import type { LessonPlan } from '../../src/domain/plan';
import { systemClock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { checkDeviceNetwork } from '../../src/services/simulator/deviceNetwork';
import { createRepository } from '../../src/services/storage/createRepository';
import { aCandidate, aPlan, aSimulator } from '../builders';
import { MemoryFiles } from '../standins/memoryFiles';
import { MemoryStore } from '../standins/memoryStore';
import { memoryClients } from '../standins/simulator/memoryClient';
import { StandInSimulator } from '../standins/simulator/standInSimulator';

// Jest's clock moves the app, the stand-in and the screen transitions together.
jest.useFakeTimers();

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Effects that a render starts need a second turn. */
async function settle() {
  await pass(5);
  await pass(5);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function setAppState(state: AppStateStatus) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

/** Renders the whole app over stand-ins: empty, or with Room 1 and a plan of Test Candidate's. */
export async function renderApp(plan?: Partial<LessonPlan>, overrides?: Partial<Services>) {
  const store = new MemoryStore();
  const files = new MemoryFiles();
  const repository = createRepository(store);
  const simulator = new StandInSimulator(systemClock);
  if (plan) {
    const candidate = aCandidate();
    await repository.candidates.save(candidate);
    await repository.plans.save(aPlan({ ...plan, candidateId: candidate.id }));
    await repository.simulators.save(aSimulator());
  }
  const createClient = memoryClients(simulator, systemClock);
  const services = { repository, files, createClient, checkNetwork: checkDeviceNetwork, clock: systemClock };
  const app = <App services={{ ...services, ...overrides }} />;
  async function mount() {
    render(app);
    await pass(100);
    await settle();
  }
  await mount();
  return { store, files, repository, simulator, mount };
}

export async function startLesson() {
  for (const name of [/^Test Candidate/, 'Start session', 'Room 1', 'Start']) await tap(name);
}
