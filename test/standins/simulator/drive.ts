import type { Command, CommandOf } from './commands';

/** What the driver sees. */
export interface Drive {
  setup: Pick<CommandOf<'start'>, 'sessionId' | 'gearbox' | 'carCode' | 'language' | 'durationMin'>;
  scenario: Omit<CommandOf<'scenario.set'>, 'type'>;
  lights: CommandOf<'state.sync'>['lights'];
  paused: boolean;
  elapsedSec: number;
}

export function driveFrom(command: CommandOf<'start' | 'state.sync'>, elapsedSec: number): Drive {
  const { sessionId, gearbox, carCode, language, durationMin, weather, timeOfDay, traffic } = command;
  const { lights, paused } = command.type === 'start' ? { lights: [], paused: false } : command;
  return {
    setup: { sessionId, gearbox, carCode, language, durationMin },
    scenario: { weather, timeOfDay, traffic },
    lights,
    paused,
    elapsedSec,
  };
}

/** The drive after one of the commands that are obeyed silently. */
export function steer(drive: Drive, command: Command): Drive | null {
  switch (command.type) {
    case 'pause':
    case 'resume':
      return { ...drive, paused: command.type === 'pause' };
    case 'scenario.set': {
      const { type, ...scenario } = command;
      return { ...drive, scenario };
    }
    case 'failure.set': {
      const others = drive.lights.filter((light) => light !== command.light);
      return { ...drive, lights: command.on ? [...others, command.light] : others };
    }
    case 'end':
      return null;
    default:
      return drive;
  }
}

export const isMoving = (drive: Drive) => !drive.paused && drive.elapsedSec < drive.setup.durationMin * 60;
