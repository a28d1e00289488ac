import { MOAB } from '@dev/samplePlaces';
import type { GeoNamesSettlement } from '@scripts/data/places/geoNames';
import { type Park, verifyParks } from '@scripts/data/places/parks';

const GATEWAY: GeoNamesSettlement = {
  ...MOAB,
  name: 'Moab',
  asciiName: 'Moab',
  alternateNames: [],
  isDistrict: false,
  isCapital: false,
  countryCode: 'US',
  divisionCode: 'UT',
  countyCode: '019',
  population: 5235,
};
const PARK: Park = {
  name: 'Arches National Park',
  kind: 'park',
  countryCode: 'US',
  latitudeDeg: 38.73,
  longitudeDeg: -109.57,
  gatewayName: 'Moab',
};

describe('verifyParks', () => {
  it('gives a park the division of its gateway', () => {
    expect(verifyParks([PARK], [GATEWAY])).toEqual([{ ...PARK, divisionCode: 'UT' }]);
  });

  it('leaves the division empty if the nearest settlement is in another one', () => {
    const nearerSettlement = { ...GATEWAY, name: 'Nearer', latitudeDeg: 38.7, divisionCode: 'CO' };

    expect(verifyParks([PARK], [GATEWAY, nearerSettlement])[0].divisionCode).toBe('');
  });

  it.each([
    { latitudeDeg: 39.2 },
    { longitudeDeg: 109.57 },
    { countryCode: 'CA' },
    { gatewayName: 'Torrey' },
  ])('rejects a park with %j', (fields) => {
    expect(() => verifyParks([{ ...PARK, ...fields }], [GATEWAY])).toThrow(
      /Arches National Park: gatewayName/,
    );
  });
});
