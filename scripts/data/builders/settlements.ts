import { loadLightPollutionGrid } from '@/data/lightPollution';
import { SETTLEMENT_ASSET_PATHS } from '@/data/placeTables';
import englishNames from '@scripts/data/places/englishNames.json';
import { type GeoNamesSettlement, readGeoNamesSettlements } from '@scripts/data/places/geoNames';
import { type PlaceRow, writePlaceAssets } from '@scripts/data/places/placeAssets';
import { getCountryLocale } from '@scripts/data/places/regions';
import { readAssetFile } from '@scripts/support/assetFiles';

const MIN_POPULATION = 5000;
/** A city of this size keeps its names in every script, and codes such as "NYC". */
const MAJOR_CITY_POPULATION = 500_000;

/** English names of cities that GeoNames lists under another name, keyed by country code and that name. */
const ENGLISH_NAMES: Partial<Record<string, Partial<Record<string, string>>>> = englishNames;

/** The Unicode scripts of the ISO 15924 codes that are not Unicode scripts themselves. */
const COMPOSITE_SCRIPTS: Partial<Record<string, string[]>> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};

const CAPITALIZED_LATIN_NAME = /^(?=\p{Script=Latin})\p{Lu}.*\p{Ll}/u;
/** GeoNames writes its machine transliterations, such as "lndn", in lowercase ASCII. */
const MACHINE_TRANSLITERATION = /^[a-z']/;

function createNativeScriptPattern(countryCode: string): RegExp {
  const { script = 'Latn' } = getCountryLocale(countryCode);
  const scriptClasses = (COMPOSITE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`);
  return new RegExp(`^(?!\\p{Script=Latin})[${scriptClasses.join('')}]`, 'u');
}

/** The source does not give the language of a name, so English and native names are selected by script. */
function selectAlternateNames({
  asciiName,
  alternateNames,
  countryCode,
  population,
}: GeoNamesSettlement): string[] {
  const nativeScriptPattern = createNativeScriptPattern(countryCode);
  const isSelected = (name: string) =>
    population >= MAJOR_CITY_POPULATION
      ? !MACHINE_TRANSLITERATION.test(name)
      : CAPITALIZED_LATIN_NAME.test(name) || nativeScriptPattern.test(name);
  return [asciiName, ...alternateNames.filter(isSelected)];
}

export async function buildAssets(): Promise<void> {
  const grid = await loadLightPollutionGrid(readAssetFile);
  const rows = readGeoNamesSettlements()
    .filter(({ population, isCapital }) => population >= MIN_POPULATION || isCapital)
    .map((settlement): PlaceRow => ({
      ...settlement,
      name: ENGLISH_NAMES[settlement.countryCode]?.[settlement.name] ?? settlement.name,
      commonName: settlement.name,
      alternateNames: selectAlternateNames(settlement),
      kind: settlement.isDistrict ? 'district' : 'settlement',
      bortle: grid.getBortleClass(settlement),
    }));
  await writePlaceAssets(SETTLEMENT_ASSET_PATHS, rows);
}
