// The launcher's addresses and directories, and the environment of the emulated functions.
import path from 'node:path';
import { PROJECT_ROOT } from '../../scripts/processes';
import { EMULATOR_PROJECT_ID, getPorts, type ServiceAddresses } from '../ports';

export const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev');
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, 'data');

export function readServiceAddresses(): ServiceAddresses {
  const portOffset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > 50_000) {
    throw new Error(`PORT_OFFSET must be an integer from 0 to 50000, received ${process.env.PORT_OFFSET}`);
  }
  return { host: process.env.DEV_HOST ?? '127.0.0.1', ports: getPorts(portOffset) };
}

/** Only `npm run test:s3` sets the `TEST_S3_` variables. Otherwise the functions delete from the media server. */
export function getFunctionsParameters(): Record<string, string> {
  const { host, ports } = readServiceAddresses();
  return {
    MAIL_FROM: 'Tern <no-reply@tern.test>',
    CODE_REQUESTS_PER_IP_PER_HOUR: '100000',
    MAILS_PER_HOUR: '100000',
    REPORT_EMAIL: 'operator@tern.test',
    ICE_SERVER_URLS: process.env.TEST_ICE_SERVER_URLS ?? '',
    VAPID_PUBLIC_KEY: '',
    VAPID_SUBJECT: 'mailto:operator@tern.test',
    S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL ?? `http://${host}:${ports.media}`,
    S3_REGION: process.env.TEST_S3_REGION ?? 'us-east-1',
  };
}

export function getFunctionsSecrets({ host, ports }: ServiceAddresses): Record<string, string> {
  return {
    SMTP_URL: `smtp://${host}:${ports.smtp}`,
    CODE_HASH_KEY: 'development-key',
    TURN_SECRET: 'development-key',
    VAPID_PRIVATE_KEY: 'unset',
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID ?? 'unset',
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY ?? 'unset',
  };
}

/** Must run before functions/src/common/database.ts is imported. */
export function configureAdminSdk(addresses: ServiceAddresses): void {
  const { host, ports } = addresses;
  Object.assign(process.env, getFunctionsParameters(), getFunctionsSecrets(addresses), {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
