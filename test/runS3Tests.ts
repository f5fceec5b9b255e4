// `npm run test:s3 -- ADDRESS`: runs the MediaStore contract suite, through the emulated functions, against a
// temporary bucket on the S3-compatible server at ADDRESS.
import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { addShutdownTask, runLauncher } from '../dev/launcher/lifecycle';
import { startServices } from '../dev/launcher/services';
import { configureAdminSdk, readServiceAddresses } from '../dev/launcher/settings';
import { deleteObject, listObjects } from '../functions/src/media/bucket';
import { runProcess } from '../scripts/processes';

process.env.PORT_OFFSET ??= '3000';

runLauncher(async () => {
  const accessKeyId = process.env.TEST_S3_ACCESS_KEY_ID;
  const secretAccessKey = process.env.TEST_S3_SECRET_ACCESS_KEY;
  const address = process.argv[2];
  if (!/^https?:\/\//.test(address) || !accessKeyId || !secretAccessKey) {
    throw new Error(
      'Usage: TEST_S3_ACCESS_KEY_ID=ID TEST_S3_SECRET_ACCESS_KEY=KEY npm run test:s3 -- http://HOST:PORT',
    );
  }
  const bucketUrl = new URL(`/tern-test-${randomUUID()}`, address).href;
  const client = new AwsClient({ service: 's3', region: process.env.TEST_S3_REGION, accessKeyId, secretAccessKey });

  async function sendBucketRequest(method: string): Promise<void> {
    const response = await client.fetch(bucketUrl, { method }).catch((error) => {
      throw new Error(`${method} ${bucketUrl} failed: ${error.cause ?? error}`);
    });
    if (!response.ok) throw new Error(`${method} ${bucketUrl} returned ${response.status}: ${await response.text()}`);
  }

  process.env.TEST_S3_BUCKET_URL = bucketUrl;
  configureAdminSdk(readServiceAddresses());
  await sendBucketRequest('PUT');
  addShutdownTask(async () => {
    for (const { objectKey } of (await listObjects('', 1_000)).objects) await deleteObject(objectKey);
    await sendBucketRequest('DELETE');
  });
  await startServices({ shouldKeepData: false });
  await runProcess('jest', ['--forceExit', '--selectProjects', 'emulator', '--testPathPattern', 'mediaStoreContract']);
  return 0;
});
