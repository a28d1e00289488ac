import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { computeDistanceKm, KM_PER_DEGREE } from '@/core/places/geodesy';
import { normalizeSearchText } from '@/core/text/normalizeSearchText';

import type { GeoNamesSettlement } from './geoNames';

const PARK_DIRECTORY = path.join(__dirname, 'parks');
const CSV_OPTIONS = { columns: true, relaxColumnCountLess: true };
const MAX_GATEWAY_DISTANCE_KM = 60;

const parkSchema = z.object({
  name: z.string().min(1),
  kind: z.enum(['park', 'reserve']),
  countryCode: z.string().length(2),
  latitudeDeg: z.coerce.number().min(-90).max(90),
  longitudeDeg: z.coerce.number().min(-180).max(180),
  gatewayName: z.string().min(1),
  /** Given only where the gateway is in another state or province than the park. */
  divisionCode: z.string().optional(),
});

export type Park = z.infer<typeof parkSchema>;

export type VerifiedPark = Park & Pick<GeoNamesSettlement, 'divisionCode'>;

/** Returns the rows of the model-compiled CSV files in `parks/`. */
export function readParks(): Park[] {
  return readdirSync(PARK_DIRECTORY)
    .sort()
    .flatMap((fileName) =>
      parkSchema.array().parse(parse(readFileSync(path.join(PARK_DIRECTORY, fileName)), CSV_OPTIONS)),
    );
}

/** Returns the settlements of the park's country within 60 km of it, nearest first. */
function findNearbySettlements(park: Park, settlements: readonly GeoNamesSettlement[]): GeoNamesSettlement[] {
  return settlements
    .filter(
      (settlement) =>
        Math.abs(settlement.latitudeDeg - park.latitudeDeg) * KM_PER_DEGREE <= MAX_GATEWAY_DISTANCE_KM &&
        settlement.countryCode === park.countryCode &&
        computeDistanceKm(park, settlement) <= MAX_GATEWAY_DISTANCE_KM,
    )
    .sort((a, b) => computeDistanceKm(park, a) - computeDistanceKm(park, b));
}

function hasName(settlement: GeoNamesSettlement, name: string): boolean {
  return [settlement.name, ...settlement.alternateNames]
    .map(normalizeSearchText)
    .includes(normalizeSearchText(name));
}

/**
 * Checks each position against its gateway town, and throws an error that lists every park that fails.
 * A park without a `divisionCode` gets that of its gateway if the nearest settlement has the same one.
 */
export function verifyParks(
  parks: readonly Park[],
  settlements: readonly GeoNamesSettlement[],
): VerifiedPark[] {
  const verifiedParks: VerifiedPark[] = [];
  const failures: string[] = [];
  for (const park of parks) {
    const nearbySettlements = findNearbySettlements(park, settlements);
    const gateway = nearbySettlements.find((settlement) => hasName(settlement, park.gatewayName));
    if (gateway) {
      const isDivisionCertain = gateway.divisionCode === nearbySettlements[0].divisionCode;
      verifiedParks.push({ divisionCode: isDivisionCertain ? gateway.divisionCode : '', ...park });
    } else {
      failures.push(
        `${park.name}: gatewayName "${park.gatewayName}" is not a settlement of ${park.countryCode} within ${MAX_GATEWAY_DISTANCE_KM} km`,
      );
    }
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
  return verifiedParks;
}
