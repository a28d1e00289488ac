import { convertEnuToHorizontal } from '@/core/astronomy/coordinates';
import { computeMoonPhase } from '@/core/astronomy/moonPhase';
import { findTonight, type Night } from '@/core/astronomy/nights';
import type { SkyMoment } from '@/core/astronomy/skyTrack';
import { describeMoonPhase } from '@/core/catalog/brightness';
import type { Catalog } from '@/core/catalog/catalog';
import { getObjectName } from '@/core/catalog/description';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { selectMaximum } from '@/core/math/numericSearch';
import { clampValue } from '@/core/math/scalars';
import { computeSeparationDeg } from '@/core/math/vector3';
import { MS_PER_DAY, MS_PER_HOUR } from '@/core/time/intervals';

import { createNakedEyeTarget, type NakedEyeTarget } from './nakedEye';
import { createRemainingSnapshots, type ObservingContext, type SkySnapshot } from './skySnapshot';
import { SUGGESTION_CANDIDATES, type SuggestionCandidate } from './suggestionCandidates';

export interface Suggestion {
  readonly object: SkyObjectRef;
  readonly name: string;
  /** Why the object is worth seeing, in a line or two. */
  readonly reason: string;
  /** A quarter hour, never in the past, at which the object is well placed. Earlier times are preferred. */
  readonly bestMoment: SkyMoment;
}

export interface TonightSuggestions {
  /** At most five, in the order of their best times. */
  readonly suggestions: readonly Suggestion[];
  /** Tells the user why there are fewer than three suggestions. Otherwise null. */
  readonly notice: string | null;
}

interface ScoredSuggestion {
  readonly suggestion: Suggestion;
  readonly score: number;
}

const MIN_SUGGESTION_COUNT = 3;
const MAX_SUGGESTION_COUNT = 5;

// Scores and penalties are on the scale of `SuggestionCandidate.baseScore`.
const MAX_ALTITUDE_SCORE = 3;
const MAX_DARKNESS_SCORE = 2;
const PENALTY_PER_HOUR = 0.45;
const REPEATED_KIND_PENALTY = 1.5;
const SAME_REGION_PENALTY = 3;

/** The sine of 45°. A higher object is no easier to see. */
const FULL_SCORE_SIN_ALTITUDE = Math.SQRT1_2;
/** The Moon and the bright planets gain nothing from a sky that is darker than civil twilight. */
const FULL_SCORE_SUN_ALTITUDES_DEG = { body: -6, star: -12, constellation: -15, deepSky: -18 };
const SAME_REGION_SEPARATION_DEG = 25;

function scoreMoment(target: NakedEyeTarget, snapshot: SkySnapshot, earliestMs: number): number {
  const altitudeFraction = Math.min(1, target.getDirectionEnu(snapshot).z / FULL_SCORE_SIN_ALTITUDE);
  const fullScoreSunAltitudeDeg = FULL_SCORE_SUN_ALTITUDES_DEG[target.object.kind];
  const darknessFraction = clampValue(snapshot.bodies.sun.altitudeDeg / fullScoreSunAltitudeDeg, 0, 1);
  const delayHours = (snapshot.timeMs - earliestMs) / MS_PER_HOUR;
  return (
    MAX_ALTITUDE_SCORE * altitudeFraction +
    MAX_DARKNESS_SCORE * darknessFraction -
    PENALTY_PER_HOUR * delayHours
  );
}

function formatReason(
  { ephemeris }: ObservingContext,
  { object, reason }: SuggestionCandidate,
  timeMs: number,
): string {
  if (object.id !== 'moon') return reason;
  return `${describeMoonPhase(computeMoonPhase(ephemeris, timeMs))}. ${reason}`;
}

/** Returns null if the candidate is visible in none of `snapshots`. */
function scoreCandidate(
  context: ObservingContext,
  candidate: SuggestionCandidate,
  snapshots: SkySnapshot[],
): ScoredSuggestion | null {
  const { object, baseScore } = candidate;
  const target = createNakedEyeTarget(context.catalog, object);
  const visibleSnapshots = snapshots.filter(target.isVisible);
  if (visibleSnapshots.length === 0) return null;

  const getMomentScore = (snapshot: SkySnapshot) => scoreMoment(target, snapshot, snapshots[0].timeMs);
  const bestSnapshot = selectMaximum(visibleSnapshots, getMomentScore);
  const { timeMs } = bestSnapshot;
  const suggestion = {
    object,
    name: getObjectName(context.catalog, object),
    reason: formatReason(context, candidate, timeMs),
    bestMoment: { timeMs, ...convertEnuToHorizontal(target.getDirectionEnu(bestSnapshot)) },
  };
  return { suggestion, score: baseScore + getMomentScore(bestSnapshot) };
}

function computeSimilarityPenalty(catalog: Catalog, a: SkyObjectRef, b: SkyObjectRef): number {
  const kindPenalty = a.kind === b.kind ? REPEATED_KIND_PENALTY : 0;
  if (a.kind === 'body' || b.kind === 'body') return kindPenalty;
  const separationDeg = computeSeparationDeg(
    getFixedDirectionJ2000(catalog, a),
    getFixedDirectionJ2000(catalog, b),
  );
  return kindPenalty + (separationDeg < SAME_REGION_SEPARATION_DEG ? SAME_REGION_PENALTY : 0);
}

/** Selects greedily by score, and after each selection lowers the scores of similar objects. */
function selectVariedSuggestions(catalog: Catalog, scoredSuggestions: ScoredSuggestion[]): Suggestion[] {
  const selectedSuggestions: Suggestion[] = [];
  let remaining = scoredSuggestions;
  while (remaining.length > 0 && selectedSuggestions.length < MAX_SUGGESTION_COUNT) {
    const best = selectMaximum(remaining, ({ score }) => score).suggestion;
    selectedSuggestions.push(best);
    remaining = remaining
      .filter(({ suggestion }) => suggestion !== best)
      .map(({ suggestion, score }) => ({
        suggestion,
        score: score - computeSimilarityPenalty(catalog, best.object, suggestion.object),
      }));
  }
  return selectedSuggestions.sort((a, b) => a.bestMoment.timeMs - b.bestMoment.timeMs);
}

function listSuggestions(context: ObservingContext, night: Night, nowMs: number): Suggestion[] {
  const snapshots = createRemainingSnapshots(context, night.sunDownInterval ?? night.window, nowMs);
  const scoredSuggestions = SUGGESTION_CANDIDATES.flatMap(
    (candidate) => scoreCandidate(context, candidate, snapshots) ?? [],
  );
  return selectVariedSuggestions(context.catalog, scoredSuggestions);
}

/** Returns the best naked-eye objects for the rest of tonight or, once dawn hides them, for the coming night. */
export function suggestTonightObjects(context: ObservingContext, nowMs: number): TonightSuggestions {
  const { ephemeris, site } = context;
  const night = findTonight(ephemeris, site, nowMs);
  const suggestions = listSuggestions(context, night, nowMs);
  if (suggestions.length >= MIN_SUGGESTION_COUNT) return { suggestions, notice: null };

  const nextSuggestions = listSuggestions(context, findTonight(ephemeris, site, night.endMs), nowMs).filter(
    ({ bestMoment }) => bestMoment.timeMs - nowMs < MS_PER_DAY,
  );
  if (nextSuggestions.length >= MIN_SUGGESTION_COUNT) return { suggestions: nextSuggestions, notice: null };

  const notice = night.sunDownInterval
    ? 'The sky stays too bright for most stars tonight.'
    : 'The Sun does not set tonight, so the stars stay hidden.';
  return { suggestions, notice };
}
