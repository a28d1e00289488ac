import { createHash } from 'node:crypto';

import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import {
  chartPhotoFieldsSchema,
  MAX_PHOTO_SIZE_BYTES,
  MAX_PHOTO_SIZE_MB,
  PHOTO_PART_NAME,
} from '@/core/backend/chartPhotos';
import { detectPhotoFormat } from '@/core/photos/photoFile';
import { HttpError } from '@server/errors';
import type { PhotoMetadata, Upload, WritePhoto } from '@server/storage/storage';
import { parseRequestInput } from '@server/validation';

const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_SIZE_BYTES, fieldSize: 256, parts: 16 };

/** An upper bound on the boundaries, part headers and text fields of a valid body. */
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** A shorter file cannot hold a complete header of any supported format. */
const MIN_HEADER_LENGTH_BYTES = 12;
/** Includes the brand list of a HEIC file. */
const MAX_HEADER_LENGTH_BYTES = 256;

const TOO_LARGE_MESSAGE = `${PHOTO_PART_NAME}: must be at most ${MAX_PHOTO_SIZE_MB} MB (${MAX_PHOTO_SIZE_BYTES} bytes)`;
const FILE_COUNT_MESSAGE = `The body must have exactly one file part, named ${PHOTO_PART_NAME}`;

/** Rethrows the multipart parser's untyped errors as 400. An error of the consumer is not affected. */
async function* convertParserErrors<Item>(parserOutput: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* parserOutput;
  } catch (error) {
    throw new HttpError(400, `Invalid multipart body: ${(error as Error).message}`);
  }
}

/** Throws a 415 error unless `leadingBytes` have the signature of a format that the solver can read. */
function detectExtension(leadingBytes: Buffer): string {
  const format = leadingBytes.length < MIN_HEADER_LENGTH_BYTES ? null : detectPhotoFormat(leadingBytes);
  if (format === null) {
    throw new HttpError(415, `${PHOTO_PART_NAME}: the file signature must be JPEG, HEIC, PNG or WebP`);
  }
  return format === 'jpeg' ? 'jpg' : format;
}

async function receivePhoto({ file }: MultipartFile, writePhoto: WritePhoto): Promise<PhotoMetadata> {
  const hash = createHash('sha256');
  const leadingChunks: Buffer[] = [];
  let sizeBytes = 0;

  async function* inspectChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of convertParserErrors<Buffer>(file)) {
      if (file.truncated) return;
      if (sizeBytes < MAX_HEADER_LENGTH_BYTES) leadingChunks.push(chunk);
      sizeBytes += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }

  await writePhoto(inspectChunks());
  if (file.truncated) throw new HttpError(413, TOO_LARGE_MESSAGE);
  if (sizeBytes === 0) throw new HttpError(400, `${PHOTO_PART_NAME}: must not be empty`);

  return { extension: detectExtension(Buffer.concat(leadingChunks)), sizeBytes, sha256: hash.digest('hex') };
}

async function receiveParts(request: FastifyRequest, writePhoto: WritePhoto): Promise<Upload> {
  const fields = new Map<string, unknown>();
  let photo: PhotoMetadata | null = null;

  for await (const part of convertParserErrors(request.parts({ limits: MULTIPART_LIMITS }))) {
    if (part.type === 'file') {
      if (photo || part.fieldname !== PHOTO_PART_NAME) throw new HttpError(400, FILE_COUNT_MESSAGE);
      photo = await receivePhoto(part, writePhoto);
    } else {
      if (fields.has(part.fieldname)) throw new HttpError(400, `${part.fieldname}: must not be repeated`);
      fields.set(part.fieldname, part.value);
    }
  }

  if (!photo) throw new HttpError(400, FILE_COUNT_MESSAGE);
  return { ...parseRequestInput(chartPhotoFieldsSchema, Object.fromEntries(fields)), ...photo };
}

/** Streams the photo to `writePhoto`. Parts may come in any order. Invalid input rejects with 400, 413 or 415. */
export async function receiveUpload(request: FastifyRequest, writePhoto: WritePhoto): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_SIZE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new HttpError(413, TOO_LARGE_MESSAGE);
  }

  try {
    return await receiveParts(request, writePhoto);
  } catch (error) {
    // A client that reads the response only after sending its body would block unless the rest is discarded.
    request.raw.unpipe().resume();
    throw error;
  }
}
