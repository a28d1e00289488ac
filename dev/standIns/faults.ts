import type { Services } from '@/services/services';

export interface Faults {
  readonly isDiskFull?: boolean;
  /** Reading an asset whose path starts with this prefix rejects. */
  readonly failingAssetPrefix?: string;
  /** Reading an asset whose path starts with this prefix never resolves. */
  readonly pendingAssetPrefix?: string;
}

type FaultyServices = Pick<Services, 'photoFiles' | 'readAssetBytes' | 'storage'>;

/** Wraps storage, photo files and asset reading so that they fail as `getFaults` says. */
export function injectFaults(
  { photoFiles, readAssetBytes, storage }: FaultyServices,
  getFaults: () => Faults,
): FaultyServices {
  function failIfDiskFull(): void {
    if (getFaults().isDiskFull) throw new Error('Simulated full disk');
  }

  return {
    photoFiles: {
      ...photoFiles,
      async writeFile(...writeArguments) {
        failIfDiskFull();
        return photoFiles.writeFile(...writeArguments);
      },
    },
    async readAssetBytes(assetPath) {
      const { failingAssetPrefix, pendingAssetPrefix } = getFaults();
      if (pendingAssetPrefix && assetPath.startsWith(pendingAssetPrefix)) return new Promise<never>(() => {});
      if (failingAssetPrefix && assetPath.startsWith(failingAssetPrefix)) {
        throw new Error(`Simulated read error for assetPath "${assetPath}"`);
      }
      return readAssetBytes(assetPath);
    },
    storage: {
      ...storage,
      async setItem(key, value) {
        failIfDiskFull();
        return storage.setItem(key, value);
      },
    },
  };
}
