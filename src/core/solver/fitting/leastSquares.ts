/** The normal equations of a linear least-squares problem, as the rows of the augmented matrix [JᵀWJ | JᵀWr]. */
export type NormalEquations = Float64Array[];

export function createNormalEquations(parameterCount: number): NormalEquations {
  return Array.from({ length: parameterCount }, () => new Float64Array(parameterCount + 1));
}

/** Adds the equation `gradient` · parameters = `residual`. Only the upper triangle is filled. */
export function addObservation(
  equations: NormalEquations,
  gradient: ArrayLike<number>,
  residual: number,
  weight: number,
): void {
  const size = equations.length;
  for (let row = 0; row < size; row++) {
    const equation = equations[row];
    const weightedGradient = weight * gradient[row];
    for (let column = row; column < size; column++) equation[column] += weightedGradient * gradient[column];
    equation[size] += weightedGradient * residual;
  }
}

/** Returns the least-squares parameters by symmetric Gaussian elimination, which overwrites `equations`. */
export function solveNormalEquations(equations: NormalEquations): number[] {
  const size = equations.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = pivot + 1; row < size; row++) {
      const factor = equations[pivot][row] / equations[pivot][pivot];
      for (let column = row; column <= size; column++) {
        equations[row][column] -= factor * equations[pivot][column];
      }
    }
  }
  const parameters = new Array<number>(size).fill(0);
  for (let row = size - 1; row >= 0; row--) {
    let remainder = equations[row][size];
    for (let column = row + 1; column < size; column++) {
      remainder -= equations[row][column] * parameters[column];
    }
    parameters[row] = remainder / equations[row][row];
  }
  return parameters;
}
