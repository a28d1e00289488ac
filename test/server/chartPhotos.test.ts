import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';

import { MAX_PHOTO_SIZE_BYTES } from '@/core/backend/chartPhotos';
import { createPhotoBytes } from '@scripts/server/workload';

import { waitForFileCount } from './support/files';
import { setUpSharedServer } from './support/fixtures';
import {
  createUploadParts,
  encodeMultipart,
  MULTIPART_TYPE,
  type Part,
  PHOTO_BYTES,
  postBody,
  postPhoto,
  sendRequest,
  startPartialUpload,
} from './support/requests';

const fixture = setUpSharedServer();

function createPartsWithHeader(fileHeader: string): Part[] {
  return createUploadParts({ photo: Buffer.from(fileHeader.padEnd(1000, '\0'), 'latin1') });
}

async function expectOneStoredPhoto(expectedBytes: Buffer): Promise<void> {
  const filePaths = await fixture.storage.listFilePaths();
  expect(filePaths).toHaveLength(1);
  expect((await readFile(filePaths[0])).equals(expectedBytes)).toBe(true);
  expect(await fixture.storage.queryRows('TABLE chart_photos')).toHaveLength(1);
}

async function expectEmptyStorage(): Promise<void> {
  expect(await fixture.storage.listFilePaths()).toEqual([]);
  expect(await fixture.storage.queryRows('TABLE chart_photos')).toEqual([]);
}

describe('a valid upload', () => {
  it('returns 201 with the ID of the stored row', async () => {
    const chartId = randomUUID();

    const { status, body } = await postPhoto(fixture.url, createUploadParts({ chartId }));

    expect(status).toBe(201);
    expect(await fixture.storage.queryRows('TABLE chart_photos')).toMatchObject([
      { id: body.id, chart_id: chartId, app_version: '2.0.0', size_bytes: PHOTO_BYTES.length },
    ]);
    await expectOneStoredPhoto(PHOTO_BYTES);
  });

  it.each([
    ['.png', '\x89PNG\r\n\x1a\n'],
    ['.webp', 'RIFF\0\0\0\0WEBP'],
    ['.heic', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
  ])('is stored as %s according to its signature', async (expectedExtension, header) => {
    await postPhoto(fixture.url, createPartsWithHeader(header));

    expect((await fixture.storage.listFilePaths()).map(path.extname)).toEqual([expectedExtension]);
  });

  it('may have its fields after the file', async () => {
    await postPhoto(fixture.url, createUploadParts().reverse());

    await expectOneStoredPhoto(PHOTO_BYTES);
  });

  it('may be exactly the maximum size', async () => {
    const photo = createPhotoBytes(2, MAX_PHOTO_SIZE_BYTES);

    await postPhoto(fixture.url, createUploadParts({ photo }));

    await expectOneStoredPhoto(photo);
  });

  it("is not stored under the client's file name", async () => {
    await postPhoto(fixture.url, [
      ...createUploadParts({ photo: undefined }),
      ['photo', PHOTO_BYTES, 'home/garden.exe'],
    ]);

    const [filePath] = await fixture.storage.listFilePaths();
    expect(path.relative(fixture.storage.environment.PHOTO_DIRECTORY, filePath)).toMatch(/^[\da-f_-]+\.jpg$/);
  });

  it('cannot be read back', async () => {
    const { body } = await postPhoto(fixture.url);

    expect((await sendRequest(`${fixture.url}/v1/chart-photos`)).status).toBe(404);
    expect((await sendRequest(`${fixture.url}/v1/chart-photos/${body.id}`)).status).toBe(404);
  });
});

describe('a retry', () => {
  const chartId = randomUUID();

  it.each([
    ['the same body', { chartId }],
    ['an upper-case chartId', { chartId: chartId.toUpperCase() }],
    ['a different photo', { chartId, photo: createPhotoBytes(2, 5000) }],
  ])('with %s returns the same ID and keeps only the first photo', async (_description, overrides) => {
    const firstResponse = await postPhoto(fixture.url, createUploadParts({ chartId }));

    expect(await postPhoto(fixture.url, createUploadParts(overrides))).toEqual(firstResponse);
    await expectOneStoredPhoto(PHOTO_BYTES);
  });

  it('stores one photo when two instances receive different bytes concurrently', async () => {
    const urls = [fixture.url, (await fixture.startServer()).url];
    const photos = Array.from({ length: 30 }, (_, index) => createPhotoBytes(index, 5000 + index));

    const responses = await Promise.all(
      photos.map((photo, index) =>
        postPhoto(urls[index % urls.length], createUploadParts({ chartId, photo })),
      ),
    );

    const [row] = await fixture.storage.queryRows('TABLE chart_photos');
    expect(responses).toEqual(photos.map(() => ({ status: 201, body: { id: row.id } })));
    await expectOneStoredPhoto(photos.find((photo) => photo.length === row.size_bytes)!);
  });
});

describe('an invalid upload', () => {
  it.each<[string, number, string, Part[]]>([
    ['no chartId', 400, 'chartId', createUploadParts({ chartId: undefined })],
    ['a chartId that is not a UUID', 400, 'chartId', createUploadParts({ chartId: 'chart/7' })],
    ['an invalid chartId after the file', 400, 'chartId', createUploadParts({ chartId: '' }).reverse()],
    ['a repeated chartId', 400, 'chartId', [...createUploadParts(), ['chartId', randomUUID()]]],
    ['no appVersion', 400, 'appVersion', createUploadParts({ appVersion: undefined })],
    ['free text as appVersion', 400, 'appVersion', createUploadParts({ appVersion: 'my garden' })],
    ['an unknown field', 400, 'latitude', createUploadParts({ latitude: '52.5' })],
    ['no photo', 400, 'photo', createUploadParts({ photo: undefined })],
    ['a text field as photo', 400, 'photo', createUploadParts({ photo: '[object Object]' })],
    ['an empty photo', 400, 'empty', createUploadParts({ photo: Buffer.alloc(0) })],
    ['a misnamed file part', 400, 'photo', createUploadParts({ photo: undefined, image: PHOTO_BYTES })],
    ['two photos', 400, 'one file', [...createUploadParts(), ['photo', PHOTO_BYTES]]],
    ['a file that is not an image', 415, 'signature', createPartsWithHeader('<html></html>')],
    ['an MP4 video', 415, 'signature', createPartsWithHeader('\0\0\0\x18ftypmp42')],
    ['a format that the solver cannot read', 415, 'signature', createPartsWithHeader('II*\0')],
    ['only a JPEG signature', 415, 'signature', createUploadParts({ photo: PHOTO_BYTES.subarray(0, 3) })],
    [
      'one byte too many',
      413,
      '25 MB',
      createUploadParts({ photo: createPhotoBytes(2, MAX_PHOTO_SIZE_BYTES + 1) }),
    ],
    [
      'an oversized Content-Length',
      413,
      '25 MB',
      createUploadParts({ photo: createPhotoBytes(2, 30_000_000) }),
    ],
  ])('with %s gets %d, names the cause and leaves no file', async (_description, status, cause, parts) => {
    const response = await postPhoto(fixture.url, parts);

    expect(response).toEqual({ status, body: { message: expect.stringContaining(cause) } });
    await expectEmptyStorage();
  });

  it.each([
    ['application/json', 415],
    ['image/jpeg', 415],
    ['multipart/form-data', 400],
    ['multipart/form-data; boundary=other', 400],
  ])('with Content-Type %s gets %d', async (contentType, status) => {
    const response = await postBody(
      `${fixture.url}/v1/chart-photos`,
      contentType,
      encodeMultipart(createUploadParts()),
    );

    expect(response).toEqual({ status, body: { message: expect.stringContaining('multipart') } });
  });

  it('gets 400 wherever its multipart body is truncated', async () => {
    const parts = createUploadParts({ photo: createPhotoBytes(2, 100) });
    const closingDelimiterOffset = encodeMultipart(parts).lastIndexOf('\r\n--');
    const partOrders = fc.shuffledSubarray(parts, { minLength: parts.length });

    await fc.assert(
      fc.asyncProperty(partOrders, fc.nat(closingDelimiterOffset), async (orderedParts, byteCount) => {
        const body = encodeMultipart(orderedParts).subarray(0, byteCount);

        expect((await postBody(`${fixture.url}/v1/chart-photos`, MULTIPART_TYPE, body)).status).toBe(400);
      }),
    );
    await expectEmptyStorage();
  });

  it('in chunked encoding gets 413 before its oversized body ends', async () => {
    const upload = startPartialUpload(
      fixture.url,
      createUploadParts({ photo: createPhotoBytes(2, 30_000_000) }),
    );

    expect(await upload.response).toMatchObject({ status: 413 });
    upload.finish();
    await expectEmptyStorage();
  });

  it('leaves no file when the client aborts', async () => {
    const upload = startPartialUpload(fixture.url);
    await waitForFileCount(fixture.storage, 1);

    upload.abort();

    await waitForFileCount(fixture.storage, 0);
    await expectEmptyStorage();
  });
});
