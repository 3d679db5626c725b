import { aCandidate } from '../builders';
import { expect, test } from './fixtures';

test('a long list scrolls to its end, also after it was hidden', async ({ app, page, openWithPlan }) => {
  const candidates = Array.from({ length: 150 }, (_, index) =>
    aCandidate({ name: `Candidate ${index + 1}` }),
  );
  await openWithPlan({}, () => ({ candidates, plans: [] }));
  async function scrollTo(name: string) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(app.text(name)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  await app.tap('Sessions', 'tab');
  await app.tap('Candidates', 'tab');
  await scrollTo('Candidate 150');
  await app.openCard('Candidate 150');
  await app.tap('Back');
  await expect(app.text('Candidate 150')).toBeInViewport();
});
