import { FIVE_YEAR_SCHOOL, generateSchool, loadSchool, schoolEntries } from '../../../../test/school';
import { backUp, preview } from '../../../../test/school/backups';
import { largestValueBytes, launch } from '../../../../test/school/storageChecks';

const scale = Number(process.env.SCHOOL_SCALE ?? 0.1);

function watchProgress() {
  const steps: number[] = [];
  let reached = 0;
  return {
    onProgress: (fraction: number) => {
      steps.push(fraction - reached);
      reached = fraction;
    },
    expectSteady() {
      expect(steps.filter((step) => step < 0 || step > 0.15)).toEqual([]);
      expect(reached).toBe(1);
    },
  };
}

test(`a five-year school at scale ${scale} is stored, reopened, backed up and restored whole`, async () => {
  const school = generateSchool({
    ...FIVE_YEAR_SCHOOL,
    seed: 5,
    candidates: Math.round(FIVE_YEAR_SCHOOL.candidates * scale),
    sessions: Math.round(FIVE_YEAR_SCHOOL.sessions * scale),
  });
  const oldPhone = launch(await schoolEntries(school));
  const newPhone = launch();
  const [writing, checking, applying] = [watchProgress(), watchProgress(), watchProgress()];

  const { text, leftOut } = await backUp(oldPhone.repository, writing);
  const { apply } = await preview(newPhone.repository, text, checking.onProgress);
  await apply(applying.onProgress);

  expect(leftOut).toBe(0);
  for (const progress of [writing, checking, applying]) progress.expectSteady();
  // The traffic stands in for the time: at any scale it is a small multiple of the file.
  expect(oldPhone.store.counts.bytesRead).toBeLessThan(text.length);
  expect(newPhone.store.counts.bytesRead).toBeLessThan(text.length);
  expect(newPhone.store.counts.bytesWritten).toBeLessThan(text.length * 2);

  for (const { store, relaunch } of [oldPhone, newPhone]) {
    expect(largestValueBytes(store.snapshot())).toBeLessThanOrEqual(512_000);
    expect(await loadSchool(relaunch())).toEqual(school);
  }
}, 1_200_000);
