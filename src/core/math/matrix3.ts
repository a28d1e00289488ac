import { computeDotProduct, type Vector3 } from './vector3';

/** A 3×3 matrix as its rows. In a rotation from frame A to frame B, the rows are B's axes expressed in A. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

/** Returns `matrix` · `vector`. */
export function transformVector(matrix: Matrix3, vector: Vector3): Vector3 {
  return {
    x: computeDotProduct(matrix[0], vector),
    y: computeDotProduct(matrix[1], vector),
    z: computeDotProduct(matrix[2], vector),
  };
}

/** Returns the transpose of `matrix`, which is the inverse of a rotation. */
export function transposeMatrix(matrix: Matrix3): Matrix3 {
  return [
    { x: matrix[0].x, y: matrix[1].x, z: matrix[2].x },
    { x: matrix[0].y, y: matrix[1].y, z: matrix[2].y },
    { x: matrix[0].z, y: matrix[1].z, z: matrix[2].z },
  ];
}

/** Returns `a` · `b`, the transform that applies `b` first. */
export function multiplyMatrices(a: Matrix3, b: Matrix3): Matrix3 {
  const columns = transposeMatrix(b);
  return [transformVector(columns, a[0]), transformVector(columns, a[1]), transformVector(columns, a[2])];
}
