import { once } from 'node:events';
import { expect, test as base } from '@playwright/test';
import { WebSocket } from 'ws';
import type { Command } from '../standins/simulator/commands';
import { serveStandIn } from '../../dev/driverView/serveStandIn';

const HELLO: Command = { type: 'hello', protocol: 1, controllerId: 'test' };

const START: Command = {
  type: 'start',
  sessionId: 'test',
  gearbox: 'manual',
  carCode: '<b>O’Neil & Co</b>',
  language: 'de',
  durationMin: 30,
  elapsedSec: 600,
  weather: 'fog',
  timeOfDay: 'night',
  traffic: 'none',
};

interface Controller {
  socket: WebSocket;
  send: (...commands: Command[]) => void;
  ask: (command: Command) => Promise<unknown>;
}

const test = base.extend<{ connect: () => Promise<Controller> }>({
  async connect({ page }, provide) {
    const { port, close } = await serveStandIn({ host: '127.0.0.1', port: 0 });
    await page.goto(`http://127.0.0.1:${port}`);
    await expect(page.getByRole('status')).toHaveText('Waiting for a lesson');

    await provide(async () => {
      const socket = new WebSocket(`ws://127.0.0.1:${port}`);
      await once(socket, 'open');
      const send = (...commands: Command[]) =>
        commands.forEach((command) => socket.send(JSON.stringify(command)));
      const ask = async (command: Command): Promise<unknown> => {
        send(command);
        return JSON.parse(String((await once(socket, 'message'))[0]));
      };
      return { socket, send, ask };
    });
    await close();
    expect(await page.pageErrors()).toEqual([]);
  },
});

test('the driver’s view shows the lesson, as text, without holding the simulator', async ({
  page,
  connect,
}) => {
  const { send, ask } = await connect();
  expect(await ask(HELLO)).toMatchObject({ type: 'hello.ack' });

  send(START, { type: 'disturbance.fire', kind: 'ball', intensity: 1 });
  await expect(page.getByRole('img', { name: 'A ball crosses the road' })).toBeVisible();
  send({ type: 'disturbance.fire', kind: 'phone_call', intensity: 5 });
  await expect(page.getByRole('img', { name: 'Incoming call' })).toBeVisible();
  send({ type: 'failure.set', light: 'brakes', on: true }, { type: 'pause' });
  await expect(page.getByRole('status')).toHaveText('Paused');

  await page.reload();
  await expect(page.getByRole('listitem', { name: 'Brakes on' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^10:/);
  await expect(page.getByText('fog · night · no traffic')).toBeVisible();
  await expect(page.getByText('<b>O’Neil & Co</b>')).toHaveCount(2);
  await expect(page.getByRole('list', { name: 'Messages received' }).getByRole('listitem')).toHaveCount(6);
  await expect(page.getByRole('img', { name: 'Incoming call' })).toHaveCount(0);
});

test('the buttons of the driver’s view make the stand-in misbehave', async ({ page, connect }) => {
  async function whilePressed(name: string, check: () => Promise<void>) {
    await page.getByRole('button', { name, pressed: false }).click();
    await page.getByRole('button', { name, pressed: true }).waitFor();
    await check();
    await page.getByRole('button', { name, pressed: true }).click();
    await page.getByRole('button', { name, pressed: false }).waitFor();
  }
  const { socket, send, ask } = await connect();

  await whilePressed('Busy', () => expect(ask(HELLO)).resolves.toEqual({ type: 'error', code: 'busy' }));
  await whilePressed('Silence', async () => {
    send(HELLO);
    await expect(page.getByText('protocol: 1')).toHaveCount(2);
  });
  await whilePressed('Delay', () => expect(ask(START)).resolves.toEqual({ type: 'start.ack' }));
  await whilePressed('Drop', async () => {
    await expect(connect()).rejects.toThrow();
    expect(socket.readyState).toBe(WebSocket.CLOSED);
  });
  await expect(page.getByRole('status')).toHaveText('Link lost');

  await page.getByRole('button', { name: 'Restart' }).click();
  await expect(page.getByRole('status')).toHaveText('Waiting for a lesson');
});
