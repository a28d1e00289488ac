import { runEndurance } from '@scripts/server/enduranceRun';

it('stores 1,000 photos once and intact through aborts, SIGKILL and dropped database connections', async () => {
  const counts = await runEndurance({ maxPhotoSizeBytes: 100_000, lookupCount: 200 });

  expect(counts).toMatchObject({
    intactPhotoCount: 1000,
    duplicatePhotoCount: 0,
    failedLookupCount: 0,
    killCount: 2,
  });
  expect(counts.abortCount).toBeGreaterThan(0);
  expect(counts.droppedConnectionCount).toBeGreaterThan(0);
});
