import { judgeResult, summarizeVerdicts, type Verdict } from '@scripts/solver/scoring';

describe('judgeResult', () => {
  it.each([
    ['solved', [1, 1, 1, 4, 90], 'correct'],
    ['solved', [1, 1, 1, 5, 5], 'imprecise'],
    ['solved', [1, 1, 21, 21, Infinity], 'wrong'],
    ['solved', null, 'missed'],
    ['failed', [], 'wrong'],
    ['failed', null, 'refused'],
    ['unknown', [], 'unscored'],
  ] as const)('judges expected status %s with errors %j as %s', (expected, errorsPx, expectedVerdict) => {
    expect(judgeResult(expected, errorsPx)).toBe(expectedVerdict);
  });
});

describe('summarizeVerdicts', () => {
  it.each<[Verdict[], boolean]>([
    [['missed', 'refused', 'unscored'], true],
    [['missed', 'imprecise'], false],
    [['wrong'], false],
  ])('with 19 correct photos and %j, sets isPassing to %s', (otherVerdicts, isPassing) => {
    expect(summarizeVerdicts([...Array<Verdict>(19).fill('correct'), ...otherVerdicts]).isPassing).toBe(
      isPassing,
    );
  });
});
