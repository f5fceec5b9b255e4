// The operator's S3-compatible bucket.
import { AwsClient } from 'aws4fetch';
import { defineSecret, defineString } from 'firebase-functions/params';
import type { SignedUpload } from '../../../src/domain/media/mediaCallables';

const URL_LIFETIME_SECONDS = 600;
const MAX_RETRY_COUNT = 3;
/** The fixed type keeps a browser from rendering an object, and the precondition makes it immutable. */
const UPLOAD_HEADERS = { 'content-type': 'application/octet-stream', 'if-none-match': '*' };

const bucketUrl = defineString('S3_BUCKET_URL');
const region = defineString('S3_REGION', { default: 'us-east-1' });
const accessKeyId = defineSecret('S3_ACCESS_KEY_ID');
const secretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
export const BUCKET_SECRETS = [accessKeyId, secretAccessKey];

export interface ObjectPage {
  objects: { objectKey: string; modifiedAt: number }[];
  hasMore: boolean;
}

function createClient(): AwsClient {
  return new AwsClient({
    service: 's3',
    region: region.value(),
    accessKeyId: accessKeyId.value(),
    secretAccessKey: secretAccessKey.value(),
    retries: MAX_RETRY_COUNT,
  });
}

function buildUrl(objectKey: string, query: Record<string, string> = {}): string {
  const url = new URL(`${bucketUrl.value().replace(/\/+$/, '')}/${objectKey}`);
  url.search = new URLSearchParams(query).toString();
  return url.href;
}

async function presignUrl(objectKey: string, request: RequestInit, query?: Record<string, string>): Promise<string> {
  const url = buildUrl(objectKey, { ...query, 'X-Amz-Expires': String(URL_LIFETIME_SECONDS) });
  return (await createClient().sign(url, { ...request, aws: { signQuery: true, allHeaders: true } })).url;
}

/** Rejects for every error status except 404 on an object. */
async function sendRequest(method: string, objectKey: string, query?: Record<string, string>): Promise<Response> {
  const response = await createClient().fetch(buildUrl(objectKey, query), { method });
  if (response.ok || (objectKey && response.status === 404)) return response;
  throw new Error(`${method} /${objectKey} at S3_BUCKET_URL returned status ${response.status}`);
}

export async function presignUpload(objectKey: string, bytes: number): Promise<SignedUpload> {
  const headers = { ...UPLOAD_HEADERS, 'content-length': String(bytes) };
  return { url: await presignUrl(objectKey, { method: 'PUT', headers }), headers: UPLOAD_HEADERS };
}

export function presignDownload(objectKey: string): Promise<string> {
  const responseHeaders = { 'response-content-disposition': 'attachment', 'response-cache-control': 'no-store' };
  return presignUrl(objectKey, { method: 'GET' }, responseHeaders);
}

export async function hasObject(objectKey: string): Promise<boolean> {
  return (await sendRequest('HEAD', objectKey)).ok;
}

export async function deleteObject(objectKey: string): Promise<void> {
  await sendRequest('DELETE', objectKey);
}

/** Lists in key order. */
export async function listObjects(startAfterKey: string, maxCount: number): Promise<ObjectPage> {
  const { XMLParser } = await import('fast-xml-parser');
  const query = {
    'list-type': '2',
    'max-keys': String(maxCount),
    ...(startAfterKey && { 'start-after': startAfterKey }),
  };
  const response = await sendRequest('GET', '', query);
  const parser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });
  const result: { IsTruncated: string; Contents?: { Key: string; LastModified: string }[] } = parser.parse(
    await response.text(),
  ).ListBucketResult;
  return {
    objects: (result.Contents ?? []).map((entry) => ({
      objectKey: entry.Key,
      modifiedAt: Date.parse(entry.LastModified),
    })),
    hasMore: result.IsTruncated === 'true',
  };
}
