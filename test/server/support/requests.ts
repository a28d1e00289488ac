import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { createPhotoBytes, SAMPLE_APP_VERSION } from '@scripts/server/workload';

const BOUNDARY = 'test-boundary';

export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
export const PHOTO_BYTES = createPhotoBytes(1, 200_000);

/** A Buffer is a file part and a string is a text field. An undefined value is omitted. */
export type Part = [name: string, value: string | Buffer | undefined, fileName?: string];

export interface JsonResponse {
  readonly status: number | undefined;
  readonly body: Record<string, string>;
}

export function createUploadParts(overrides: Record<string, Part[1]> = {}): Part[] {
  return Object.entries({
    chartId: randomUUID(),
    appVersion: SAMPLE_APP_VERSION,
    photo: PHOTO_BYTES,
    ...overrides,
  });
}

export function encodeMultipart(parts: Part[]): Buffer<ArrayBuffer> {
  const chunks = parts.flatMap(([name, value, fileName = 'photo.jpg']) => {
    if (value === undefined) return [];
    const fileHeaders =
      typeof value === 'string' ? '' : `; filename="${fileName}"\r\nContent-Type: image/jpeg`;
    return [
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileHeaders}\r\n\r\n`,
      value,
      '\r\n',
    ];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

export async function sendRequest(url: string, options?: RequestInit): Promise<JsonResponse> {
  const response = await fetch(url, options);
  return { status: response.status, body: JSON.parse((await response.text()) || '{}') };
}

export function postBody(
  url: string,
  contentType: string,
  body: string | Buffer<ArrayBuffer>,
): Promise<JsonResponse> {
  return sendRequest(url, { method: 'POST', headers: { 'content-type': contentType }, body });
}

export function postJson(url: string, value: unknown): Promise<JsonResponse> {
  return postBody(url, 'application/json', JSON.stringify(value));
}

export function postPhoto(serverUrl: string, parts = createUploadParts()): Promise<JsonResponse> {
  return postBody(`${serverUrl}/v1/chart-photos`, MULTIPART_TYPE, encodeMultipart(parts));
}

/** Sends all but the last kilobyte of an upload, in chunked encoding. `response` is null if the socket closes. */
export function startPartialUpload(serverUrl: string, parts = createUploadParts()) {
  const body = encodeMultipart(parts);
  const splitIndex = body.length - 1000;
  const request = createRequest(`${serverUrl}/v1/chart-photos`, {
    method: 'POST',
    headers: { 'content-type': MULTIPART_TYPE },
  });
  const response = once(request, 'response').then(
    async ([message]: IncomingMessage[]) => ({ status: message.statusCode, body: await json(message) }),
    () => null,
  );
  request.write(body.subarray(0, splitIndex));
  return { response, finish: () => request.end(body.subarray(splitIndex)), abort: () => request.destroy() };
}
