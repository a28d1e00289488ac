import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/**
 * In a release build, `downloadAsync` resolves to a file of the installed app and uses no network. On Android,
 * `Asset.fromModule` marks an image as downloaded with a drawable's name as its `localUri`, which is not a file.
 * A new `Asset` does not have that state.
 */
export async function readBundledAsset({ name, type, hash, uri }: Asset): Promise<Uint8Array> {
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
