import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rename, stat, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MS_PER_MINUTE } from '@/core/time/intervals';

import type { Upload } from './storage';

/** Inside the photo directory, because a rename is atomic only within one file system. */
const TEMPORARY_DIRECTORY_NAME = '.incoming';

/** Above the socket and database timeouts, so no instance is still using a file that has been idle this long. */
const MAX_TEMPORARY_FILE_AGE_MS = 2 * MS_PER_MINUTE;

const DIRECTORY_MODE = 0o750;
const FILE_MODE = 0o640;
const DIGEST_PREFIX_LENGTH = 16;
const PHOTO_FILE_NAME_PATTERN = /^[\da-f-]{36}_[\da-f]+\.[a-z]+$/;

/**
 * The name depends only on the chart and the content. A retry therefore replaces a file that a crash left
 * without a row, and no request can replace an acknowledged photo with different bytes.
 */
export function getPhotoFileName({ chartId, sha256, extension }: Upload): string {
  return `${chartId}_${sha256.slice(0, DIGEST_PREFIX_LENGTH)}.${extension}`;
}

function getTemporaryDirectory(photoDirectory: string): string {
  return path.join(photoDirectory, TEMPORARY_DIRECTORY_NAME);
}

export function createTemporaryPath(photoDirectory: string): string {
  return path.join(getTemporaryDirectory(photoDirectory), `${randomUUID()}.tmp`);
}

export async function checkPhotoDirectory(photoDirectory: string): Promise<void> {
  await access(photoDirectory, constants.W_OK);
  await access(getTemporaryDirectory(photoDirectory), constants.W_OK);
}

export async function createPhotoDirectory(photoDirectory: string): Promise<void> {
  await mkdir(getTemporaryDirectory(photoDirectory), { recursive: true, mode: DIRECTORY_MODE });
  await checkPhotoDirectory(photoDirectory);
}

/** Resolves after an fsync of the file. */
export function writeFileDurably(filePath: string, chunks: AsyncIterable<Buffer>): Promise<void> {
  return writeFile(filePath, chunks, { mode: FILE_MODE, flush: true });
}

/** Resolves after an fsync of the target's directory, without which a power failure can undo the rename. */
export async function renameFileDurably(sourcePath: string, targetPath: string): Promise<void> {
  await rename(sourcePath, targetPath);
  const directoryHandle = await open(path.dirname(targetPath));
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}

/** Omits files that the server did not name. */
export async function listPhotoFileNames(photoDirectory: string): Promise<string[]> {
  return (await readdir(photoDirectory)).filter((fileName) => PHOTO_FILE_NAME_PATTERN.test(fileName));
}

/** Deletes those of `fileNames` that were last modified more than `maxAgeMs` ago, and returns their count. */
export async function deleteStaleFiles(
  directory: string,
  fileNames: string[],
  maxAgeMs: number,
): Promise<number> {
  let deletedFileCount = 0;
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    try {
      if (Date.now() - (await stat(filePath)).mtimeMs <= maxAgeMs) continue;
      await unlink(filePath);
      deletedFileCount++;
    } catch (error) {
      // A request or another instance may have removed the file since it was listed.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
  return deletedFileCount;
}

/** Deletes the temporary files of killed instances and returns their count. */
export async function deleteStaleTemporaryFiles(photoDirectory: string): Promise<number> {
  const temporaryDirectory = getTemporaryDirectory(photoDirectory);
  return deleteStaleFiles(temporaryDirectory, await readdir(temporaryDirectory), MAX_TEMPORARY_FILE_AGE_MS);
}
