import type { DarkPlace } from './darkPlaces';

export type MapsPlatform = 'ios' | 'android';

type MapsDestination = Pick<DarkPlace, 'name' | 'kind' | 'countryName' | 'latitudeDeg' | 'longitudeDeg'>;

/** `encodeURIComponent` keeps parentheses, which delimit the label in a `geo:` URL. */
function encodeQueryText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/**
 * Returns the URL that opens `destination` in the system's maps app. A site is a pin at its coordinates.
 * A park or reserve is a search by name and country near its coordinates, which are approximate.
 */
export function buildMapsUrl(destination: MapsDestination, platform: MapsPlatform): string {
  const coordinates = `${destination.latitudeDeg},${destination.longitudeDeg}`;
  if (destination.kind === 'site') {
    const label = encodeQueryText(destination.name);
    return platform === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
      : `geo:${coordinates}?q=${coordinates}(${label})`;
  }
  const query = encodeQueryText(`${destination.name}, ${destination.countryName}`);
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${query}&sll=${coordinates}`
    : `geo:${coordinates}?q=${query}`;
}
