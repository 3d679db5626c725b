import { planProblems } from '../../src/domain/planRules';
import { byLatestEdit, byName } from '../../src/domain/ordering';
import { buildSchedule } from '../../src/domain/schedule';
import { createRepository } from '../../src/services/storage/createRepository';
import { aSession, aSimulator } from '../../test/builders';
import { MemoryStore } from '../../test/standins/memoryStore';
import { sampleSchool } from '../sampleSchool/sampleSchool';
import { storeSampleSchool } from '../sampleSchool/storeSampleSchool';

const NOW = Date.UTC(2027, 0, 7, 0, 5);

const seed = (store: MemoryStore) => storeSampleSchool(createRepository(store), NOW);

describe('the sample school', () => {
  const { candidates, plans, lessons } = sampleSchool(NOW);
  const sessions = lessons.map(({ session }) => session);

  it('has valid plans, and a history that lies in the past', () => {
    expect(plans.flatMap(planProblems)).toEqual([]);
    expect(Math.max(...sessions.map(({ endedAt = '' }) => Date.parse(endedAt)))).toBeLessThan(NOW);
  });

  it('shows every ending, a deleted candidate, and events of every origin', () => {
    const kinds = lessons.flatMap(({ log }) => log.map(({ type, source }) => `${source} ${type}`));
    expect(kinds).toEqual(
      expect.arrayContaining([
        'plan failure_on',
        'manual disturbance',
        'manual scenario',
        'manual skipped',
        'system missed',
      ]),
    );
    expect(new Set(sessions.map(({ endReason }) => endReason)).size).toBe(3);
    expect(sessions.filter(({ candidateId }) => !candidateId)).toMatchObject([{ candidateName: '' }]);
  });

  it('throws its first hazard within 15 s on the first plan of the first candidate', () => {
    const [first] = [...candidates].sort(byName);
    const [plan] = plans.filter(({ candidateId }) => candidateId === first?.id).sort(byLatestEdit);
    expect(plan && buildSchedule(plan)[0]?.atSec).toBeLessThanOrEqual(15);
  });
});

describe('storing it', () => {
  it('fills an empty store with records that read back, and makes the server the last simulator used', async () => {
    const store = new MemoryStore();
    await seed(store);
    const repository = createRepository(store);
    const { candidates, plans, sessions, simulators } = repository;

    const loaded = await Promise.all([candidates.load(), plans.load(), sessions.load(), simulators.load()]);
    expect(loaded.map(({ records }) => records.length)).toEqual([5, 10, 9, 2]);
    for (const { id } of loaded[2].records) {
      const { records, unreadable } = await repository.loadLog(id);
      expect([records.at(-1)?.type, unreadable]).toEqual(['end', 0]);
    }
    const { lastSimulatorId } = await repository.loadSettings();
    expect(loaded[3].records.find(({ id }) => id === lastSimulatorId)).toMatchObject({
      host: '127.0.0.1',
      port: 7070,
    });
  });

  it.each([
    ['a simulator', { 'simregia:simulators': JSON.stringify([aSimulator()]) }],
    ['a session', { 'simregia:sessions': JSON.stringify([aSession()]) }],
    ['something unreadable', { 'simregia:candidates': '[{"name":"Cut of' }],
  ])('adds nothing to a store that holds only %s', async (_, entries) => {
    const store = new MemoryStore(entries);
    await seed(store);
    expect(store.snapshot()).toEqual(entries);
  });

  it('does not take a failed read for an empty store', async () => {
    const store = new MemoryStore();
    store.failOnce('read');
    await expect(seed(store)).rejects.toThrow('Storage fault');
    expect(store.snapshot()).toEqual({});
  });
});
