import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { aDisturbance } from '../../test/builders';
import { fill, pass, renderApp, setAppState, startLesson, tap } from '../../test/phone/renderApp';
import { memoryClients } from '../../test/standins/simulator/memoryClient';
import { StandInSimulator } from '../../test/standins/simulator/standInSimulator';
import { systemClock } from '../services/clock';
import type { SimulatorClient } from '../services/simulator/simulatorClient';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.clearAllMocks());

const linkState = () => screen.getByRole('status');
const openTab = (name: string) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

test('an instructor plans a lesson, runs it and reviews it', async () => {
  const { simulator, files } = await renderApp();
  await tap('Add');
  await fill({ Name: 'Anna Gruber' });
  for (const name of ['Save', /^Anna Gruber/, 'New plan', 'Blank plan', 'Add disturbance']) await tap(name);
  await fill({ 'At (mm:ss)': '10' });
  for (const name of ['Save', 'Start session', 'Add simulator']) await tap(name);
  await fill({ Name: 'Room 1', Host: '127.0.0.1' });
  await tap('Save');
  expect(useKeepAwake).not.toHaveBeenCalled();

  for (const name of ['Room 1', 'Estate', 'Start']) await tap(name);
  expect(useKeepAwake).toHaveBeenCalled();
  await pass(10_000);
  await tap('Mistake');
  await tap('Brakes', 'switch');
  expect(screen.getByRole('switch', { name: 'Brakes' })).toBeChecked();
  for (const name of ['End', 'End session', 'Share report']) await tap(name);

  expect(screen.getByRole('button', { name: '00:10 · Mistake · Animal' })).toBeOnTheScreen();
  expect(files.reports[0]?.html).toContain('Anna Gruber');
  expect(simulator.received.filter(({ type }) => type !== 'hello')).toMatchObject([
    { type: 'start', carCode: 'estate' },
    { type: 'disturbance.fire', kind: 'animal' },
    { type: 'failure.set', light: 'brakes', on: true },
    { type: 'end' },
  ]);
});

test('the background pauses the lesson and says why, and a glance at the notifications does not', async () => {
  const { simulator } = await renderApp({});
  await startLesson();
  await setAppState('inactive');
  expect(linkState()).toHaveTextContent('Running');

  await setAppState('background');
  await setAppState('active');
  expect(linkState()).toHaveTextContent('Paused');
  expect(simulator.drive?.paused).toBe(true);
  await tap('End');
  await tap('End session');
  expect(screen.getByText('Paused: the app went to the background')).toBeOnTheScreen();
});

test('a screen that the system rebuilds comes back to the same lesson', async () => {
  const { simulator, mount } = await renderApp({});
  await startLesson();
  screen.unmount();
  await mount();
  expect(linkState()).toHaveTextContent('Running');
  expect(simulator.received.at(-1)).toMatchObject({ type: 'start' });
});

test('each thing feels different, the cue can be switched off, and a lost link is spoken', async () => {
  const { simulator } = await renderApp({
    disturbances: [aDisturbance({ atSec: 8, repeat: 1, intervalSec: 10 })],
  });
  await startLesson();
  await tap('Motor', 'switch');
  await tap('Motor', 'switch');
  await tap('Ball');
  await pass(4000);
  for (const name of ['Back', 'Back', 'Settings']) await tap(name);
  await tap('Haptic cue', 'switch');
  await pass(10_000);
  simulator.behave({ down: true });
  await pass(10);

  expect(jest.mocked(Haptics.impactAsync).mock.calls.flat()).toEqual(['heavy', 'light']);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls.flat()).toEqual(['success', 'warning', 'error']);
  expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibility')).toHaveBeenCalledWith('Link lost');
});

test('the local network banner shows on iOS alone, and clears on return from the settings', async () => {
  const allowed = memoryClients(new StandInSimulator(systemClock), systemClock);
  const denied: SimulatorClient = {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    onMessage: jest.fn(),
    onSocketEvent: (listener) => setTimeout(() => listener({ type: 'closed', reason: 'No route to host' })),
  };
  let isAllowed = false;
  await renderApp({}, { createClient: (address) => (isAllowed ? allowed(address) : denied) });
  const banner = () => screen.queryByText('Local network access may be off');
  await openTab('Simulators');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(banner() !== null).toBe(Platform.OS === 'ios');
  if (Platform.OS === 'ios') {
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalled();
  }

  await setAppState('background');
  isAllowed = true;
  await setAppState('active');
  expect(screen.getByText('Online')).toBeOnTheScreen();
  expect(banner()).toBeNull();
});

test('going back asks about unsaved work, drops a lesson that has not started and leaves a started one', async () => {
  const { simulator } = await renderApp({});
  async function goBack() {
    if (Platform.OS === 'ios') return tap('Back');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pass(10);
  }

  await tap('Add candidate');
  await fill({ Name: 'Half typed' });
  // Android hands its back button to an open modal.
  act((screen.UNSAFE_getByType(Modal).props as { onRequestClose: () => void }).onRequestClose);
  for (const name of ['Discard', /^Test Candidate/, /^Test plan/]) await tap(name);
  await fill({ Title: 'Changed' });
  await goBack();
  for (const name of ['Discard', 'Start session', 'Room 1']) await tap(name);
  await goBack();
  expect(simulator.connections).toBe(0);

  for (const name of ['Start session', 'Room 1', 'Start']) await tap(name);
  await goBack();
  await tap(/^Back to the live session/);
  expect(linkState()).toHaveTextContent('Running');
});

test('a backup gets its date only once the instructor says that it was saved', async () => {
  const { files } = await renderApp({});
  await tap('Settings');
  for (const [answer, state] of Object.entries({
    'Not saved': 'No backup yet',
    'Yes, saved': 'Last backup today',
  })) {
    await tap('Back up');
    await pass(100);
    await tap(answer);
    expect(screen.getByText(state)).toBeOnTheScreen();
  }
  expect(files.backups).toHaveLength(2);
});

test('on a full disk the lesson warns, runs on, opens its debrief and is saved when there is room', async () => {
  const { store, simulator, repository } = await renderApp({});
  await startLesson();
  store.fill();
  await tap('Ball');
  expect(screen.getByText(/^The storage is full/)).toBeOnTheScreen();
  expect(simulator.received.at(-1)).toMatchObject({ kind: 'ball' });
  for (const name of ['Dismiss', 'End', 'End session']) await tap(name);
  expect(screen.getByText('Ball · 3')).toBeOnTheScreen();
  expect(screen.getByText(/^The storage is full/)).toBeOnTheScreen();

  store.recover();
  await fill({ Note: 'Typed before the retry' });
  await pass(6000);
  expect((await repository.sessions.load()).records).toMatchObject([{ note: 'Typed before the retry' }]);
  expect(await repository.loadLive()).toBeNull();
});
