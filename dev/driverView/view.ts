import { formatOffset } from '../../src/domain/offsets';
import { durationSec } from '../../src/domain/plan';
import { findCar } from '../../src/domain/simulator';
import type { Behaviour } from '../../test/standins/simulator/behaviour';
import type { Command } from '../../test/standins/simulator/commands';
import { STAND_IN_INFO, type StandInSimulator } from '../../test/standins/simulator/standInSimulator';

/** Long enough to see, and within the app's 5 s for `hello`. */
const DELAY_MS = 3000;

const switchesOf = ({ busy, delayMs, down, silent }: Behaviour) => ({
  busy,
  delay: delayMs > 0,
  drop: down,
  silence: silent,
});

/** What each of the page's buttons does. All but Restart stay on until pressed again. */
export const BUTTONS: Record<string, (simulator: StandInSimulator) => void> = {
  busy: (simulator) => simulator.behave({ busy: !simulator.behaviour.busy }),
  delay: (simulator) => simulator.behave({ delayMs: simulator.behaviour.delayMs > 0 ? 0 : DELAY_MS }),
  drop: (simulator) => simulator.behave({ down: !simulator.behaviour.down }),
  silence: (simulator) => simulator.behave({ silent: !simulator.behaviour.silent }),
  restart: (simulator) => simulator.restart(),
};

function statusOf({ drive, connections }: StandInSimulator) {
  if (!drive) return 'Waiting for a lesson';
  if (connections === 0) return 'Link lost';
  return drive.paused ? 'Paused' : 'Driving';
}

export function viewOf(simulator: StandInSimulator) {
  const { drive } = simulator;
  const car = drive && findCar(STAND_IN_INFO.cars, drive.setup.carCode);
  return {
    status: statusOf(simulator),
    scenario: drive?.scenario ?? { weather: 'clear', timeOfDay: 'day', traffic: 'none' },
    lights: drive?.lights ?? [],
    clock: formatOffset(drive?.elapsedSec ?? 0),
    duration: drive ? `of ${formatOffset(durationSec(drive.setup))}` : '',
    setup: drive
      ? [car?.label ?? drive.setup.carCode, drive.setup.gearbox, drive.setup.language.toUpperCase()]
      : [],
    switches: switchesOf(simulator.behaviour),
  } as const;
}

export type View = ReturnType<typeof viewOf>;

export interface Received {
  receivedAt: number;
  command: Command;
}

/** The server-sent events of `/events`, by name. */
export interface ViewEvents {
  view: View;
  /** The latest messages from before the page was opened. */
  earlier: Received[];
  received: Received;
}
