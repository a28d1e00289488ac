import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` resolves to a file of the installed app and uses no network. */
export async function readBundledAsset(asset: Asset): Promise<Uint8Array> {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).bytes();
}
