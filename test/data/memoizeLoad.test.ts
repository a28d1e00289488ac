import { memoizeLoad } from '@/data/memoizeLoad';

describe('memoizeLoad', () => {
  it('shares one load between concurrent calls', async () => {
    const load = jest.fn(async () => 'table');
    const getTable = memoizeLoad(load);

    await Promise.all([getTable(), getTable()]);

    expect(load).toHaveBeenCalledTimes(1);
  });

  it('loads again after a rejection', async () => {
    const getTable = memoizeLoad(
      jest.fn().mockRejectedValueOnce(new Error('read error')).mockResolvedValue('table'),
    );
    await Promise.allSettled([getTable()]);

    expect(await getTable()).toBe('table');
  });
});
