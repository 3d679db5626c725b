import EventEmitter from 'eventemitter3';
import type { Clock } from '../../../src/services/clock';
import { BAD_FRAMES, ticksFor, WELL_BEHAVED, type Behaviour, type Frame } from './behaviour';
import { readCommand, type Command, type CommandOf } from './commands';
import { driveFrom, isMoving, steer, type Drive } from './drive';

export const STAND_IN_INFO = {
  model: 'Stand-in S200',
  cars: [
    { code: 'hatchback', label: 'Hatchback' },
    { code: 'estate', label: 'Estate' },
  ],
};

const BUSY = { type: 'error', code: 'busy' };

/** The far end of one connection, as a transport presents it. */
export interface Peer {
  send: (frame: Frame) => void;
  cut: () => void;
}

/** A driving simulator without the driving. It admits one controller, and misbehaves on request. */
export class StandInSimulator extends EventEmitter<{ change: []; message: [command: Command] }> {
  readonly received: Command[] = [];
  /** The frames that broke the protocol. */
  readonly rejected: string[] = [];
  drive: Drive | null = null;
  behaviour: Behaviour;

  private readonly peers = new Set<Peer>();
  private controller?: Peer;
  private heldUntil = 0;
  private loadedAt = 0;
  private stopClock?: () => void;

  constructor(
    private readonly clock: Clock,
    behaviour: Partial<Behaviour> = {},
  ) {
    super();
    this.behaviour = { ...WELL_BEHAVED, ...behaviour };
  }

  get connections() {
    return this.peers.size;
  }

  receivedOf<Type extends Command['type']>(type: Type) {
    return this.received.filter((command): command is CommandOf<Type> => command.type === type);
  }

  behave(change: Partial<Behaviour>) {
    this.behaviour = { ...this.behaviour, ...change };
    if ('tickMs' in change) this.resetClock();
    if (change.down) this.drop();
    this.changed();
  }

  /** Lets so many seconds pass at once, each with its tick. */
  advance(seconds: number) {
    for (let second = 0; second < seconds; second++) this.passSecond();
    this.changed();
  }

  /** Sends the controller any message, such as an error. */
  tell(message: object) {
    if (this.controller) this.say(this.controller, message);
  }

  drop() {
    for (const peer of [...this.peers]) {
      this.release(peer);
      peer.cut();
    }
  }

  /** A reboot: the connections go, and nothing of the lesson is remembered. */
  restart() {
    this.drive = null;
    this.heldUntil = 0;
    this.drop();
    this.changed();
  }

  /** For a transport: a connection has opened. */
  admit(peer: Peer) {
    this.peers.add(peer);
    this.changed();
  }

  /** For a transport: a connection has closed. */
  release(peer: Peer) {
    this.peers.delete(peer);
    if (peer === this.controller) {
      this.controller = undefined;
      if (this.drive) this.heldUntil = this.clock.now() + this.behaviour.holdsDeadSocketMs;
      if (this.behaviour.onDrop === 'forget') this.drive = null;
    }
    this.changed();
  }

  /** For a transport: a frame has arrived. */
  hear(peer: Peer, frame: string) {
    if (this.behaviour.deaf || !this.peers.has(peer)) return;
    const command = readCommand(frame);
    if (!command) {
      this.rejected.push(frame);
      return this.answer(peer, { type: 'error', code: 'bad_message', message: frame });
    }
    this.received.push(command);
    if (command.type === 'hello') this.greet(peer);
    else if (peer !== this.controller) this.answer(peer, BUSY);
    else if (command.type === 'start') this.start(peer, command);
    else if (command.type === 'state.sync') this.sync(command);
    else this.drive &&= steer(this.drive, command);
    this.emit('message', command);
    this.changed();
  }

  private greet(peer: Peer) {
    const isHeld = (this.controller ?? peer) !== peer || this.clock.now() < this.heldUntil;
    if (isHeld || this.behaviour.busy) return this.answer(peer, BUSY);
    this.controller = peer;
    this.answer(peer, { type: 'hello.ack', ...STAND_IN_INFO });
  }

  private start(peer: Peer, command: CommandOf<'start'>) {
    const { busy, busyOnStart, restartsClock, delayMs, loadMs } = this.behaviour;
    if (busy || busyOnStart) return this.answer(peer, BUSY);
    this.drive = driveFrom(command, restartsClock ? 0 : command.elapsedSec);
    this.loadedAt = this.clock.now() + delayMs + loadMs;
    this.resetClock();
    this.answer(peer, { type: 'start.ack' });
  }

  private sync(command: CommandOf<'state.sync'>) {
    if (this.behaviour.ignoresSync) return;
    const { elapsedSec } = this.drive?.setup.sessionId === command.sessionId ? this.drive : command;
    this.drive = driveFrom(command, this.behaviour.restartsClock ? 0 : elapsedSec);
  }

  private passSecond() {
    if (!this.drive || !this.needsClock() || this.clock.now() < this.loadedAt) return;
    if (isMoving(this.drive)) this.drive = { ...this.drive, elapsedSec: this.drive.elapsedSec + 1 };
    const { drive, controller, behaviour } = this;
    if (!controller || (drive.paused && !behaviour.ticksWhilePaused)) return;
    for (const elapsedSec of ticksFor(drive.elapsedSec, drive.paused ? 'steady' : behaviour.ticks)) {
      this.say(controller, { type: 'tick', elapsedSec });
    }
  }

  private answer(peer: Peer, message: object) {
    if (this.behaviour.delayMs === 0) this.say(peer, message);
    else this.clock.after(this.behaviour.delayMs, () => this.say(peer, message));
  }

  private say(peer: Peer, message: object) {
    if (this.behaviour.silent || !this.peers.has(peer)) return;
    if (this.behaviour.badFrames) BAD_FRAMES.forEach((frame) => peer.send(frame));
    peer.send(JSON.stringify(message));
  }

  private needsClock() {
    if (!this.drive) return false;
    return this.controller !== undefined || (this.behaviour.onDrop === 'carryOn' && isMoving(this.drive));
  }

  private resetClock() {
    this.stopClock?.();
    this.stopClock = undefined;
  }

  /** Keeps a timer only while one is needed, so that an idle stand-in holds no process open. */
  private changed() {
    const { tickMs } = this.behaviour;
    if (tickMs === null || !this.needsClock()) this.resetClock();
    else {
      this.stopClock ??= this.clock.after(tickMs, () => {
        this.stopClock = undefined;
        this.advance(1);
      });
    }
    this.emit('change');
  }
}
