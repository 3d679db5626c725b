import type { Received, View, ViewEvents } from '../view';
import { animateRoad } from './road';

const MAX_LISTED = 200;

/** The icons are code points of Material Community Icons. */
const HAZARDS = {
  animal: { place: '#crossing', icon: '\u{f0a44}', name: 'An animal crosses the road' },
  ball: { place: '#crossing', icon: '\u{f04b8}', name: 'A ball crosses the road' },
  phone_call: { place: '#phone', icon: '\u{f03f2}', name: 'Incoming call' },
  message: { place: '#phone', icon: '\u{f0369}', name: 'New message' },
};

function find<Found extends HTMLElement>(selector: string): Found {
  const found = document.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

/** Strings become text nodes, so nothing that the simulator was sent is ever read as HTML. */
function element(tag: string, ...children: (Node | string)[]) {
  const created = document.createElement(tag);
  created.append(...children);
  return created;
}

const showRoad = animateRoad(find<HTMLCanvasElement>('canvas'));

/** Leaves unchanged text alone, since a screen reader would read the status out at every tick. */
function write(selector: string, text: string) {
  if (find(selector).textContent !== text) find(selector).textContent = text;
}

function showStatus(status: View['status'] | 'The stand-in has stopped') {
  write('#status', status);
  find('#status').classList.toggle('driving', status === 'Driving');
  find('#buttons').inert = status === 'The stand-in has stopped';
  showRoad({ isMoving: status === 'Driving' });
}

function showView({ status, scenario, lights, clock, duration, setup, switches }: View) {
  showStatus(status);
  showRoad({ scenario });
  write('#clock', clock);
  write('#duration', duration);
  const { weather, timeOfDay, traffic } = scenario;
  write('#scenario', `${weather} · ${timeOfDay} · ${traffic === 'none' ? 'no' : traffic} traffic`);
  write('#setup', setup.join(' · '));
  document.querySelectorAll<HTMLElement>('[data-light]').forEach((lamp) => {
    const isLit = lights.some((light) => light === lamp.dataset.light);
    lamp.classList.toggle('lit', isLit);
    lamp.ariaLabel = `${lamp.lastChild?.textContent} ${isLit ? 'on' : 'off'}`;
  });
  for (const [name, isOn] of Object.entries(switches)) find(`[name=${name}]`).ariaPressed = String(isOn);
}

function listMessage({ receivedAt, command: { type, ...fields } }: Received) {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  const details = Object.entries(fields)
    .filter(([name]) => !name.endsWith('Id'))
    .map(([name, value]) => `${name}: ${Array.isArray(value) ? `[${value.join(', ')}]` : String(value)}`);
  const list = find('#messages');
  list.prepend(element('li', element('b', type), element('time', time), element('span', details.join(', '))));
  list.children[MAX_LISTED]?.remove();
}

function showHazard({ kind, intensity }: { kind: keyof typeof HAZARDS; intensity: number }) {
  const { place, icon, name } = HAZARDS[kind];
  const hazard = element('div', element('i', icon), place === '#phone' ? name : '');
  Object.assign(hazard, { className: kind, role: 'img', ariaLabel: name });
  hazard.style.setProperty('--intensity', String(intensity));
  hazard.addEventListener('animationend', () => hazard.remove());
  find(place).append(hazard);
}

const events = new EventSource('/events');

function on<Name extends keyof ViewEvents>(name: Name, listener: (data: ViewEvents[Name]) => void) {
  events.addEventListener(name, ({ data }: MessageEvent<string>) =>
    listener(JSON.parse(data) as ViewEvents[Name]),
  );
}

on('view', showView);
on('earlier', (earlier) => {
  find('#messages').replaceChildren();
  earlier.forEach(listMessage);
});
on('received', (received) => {
  listMessage(received);
  if (received.command.type === 'disturbance.fire') showHazard(received.command);
});
events.addEventListener('error', () => showStatus('The stand-in has stopped'));

document.querySelectorAll('button').forEach((button) => {
  button.addEventListener('click', () => void fetch(`/buttons/${button.name}`, { method: 'PATCH' }));
});
