import { aCandidate } from '../../../test/builders';
import { MemoryStore } from '../../../test/standins/memoryStore';
import { createRepository } from '../../services/storage/createRepository';
import { createCollectionStore } from '../collectionStore';
import { isEmpty } from '../selectors';

function setUp() {
  const disk = new MemoryStore();
  const repository = createRepository(disk);
  const remove = (id: string) => repository.removeCandidate(id, { eraseSessions: false });
  return { disk, repository, state: createCollectionStore({ ...repository.candidates, remove }).getState };
}

test('changes made at once all count, and none revives a removed record', async () => {
  const { repository, state } = setUp();
  const [kept, removed] = [aCandidate(), aCandidate()];
  await Promise.all([
    state().save(kept),
    state().save(removed),
    state().update(kept.id, (latest) => ({ ...latest, name: 'Renamed' })),
    state().update(kept.id, (latest) => ({ ...latest, notes: 'Noted' })),
    state().remove(removed.id),
    state().update(removed.id, (latest) => latest),
  ]);
  expect((await repository.candidates.load()).records).toEqual([
    { ...kept, name: 'Renamed', notes: 'Noted' },
  ]);
});

test('a failed save shows nothing, and a failed load is not empty until it has worked', async () => {
  const { disk, state } = setUp();
  disk.failWhen = () => true;
  await state().load();
  await expect(state().save(aCandidate())).rejects.toMatchObject({ fault: 'unreadable' });
  expect(isEmpty(state())).toBe(false);

  disk.recover();
  await state().load();
  expect(isEmpty(state())).toBe(true);
});
