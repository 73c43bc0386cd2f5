import { randomUUID } from 'node:crypto';

import { parseConfig } from '@classroom/server/src/config';
import { createLogger } from '@classroom/server/src/logger';
import { startServer } from '@classroom/server/src/start-server';

import { createHttpBackend } from '../../src/preview/backend';
import { SAMPLE_CREDENTIALS } from '../../src/sample/sample-data';
import { seedSampleAccount } from '../../src/sample/seed-sample-account';
import { startSmtpReceiver } from '../smtp-receiver';
import { createDatabaseIfMissing } from './create-database';

/** Runs the API and an SMTP receiver until this process exits. Returns the API's URL. */
export async function startBackend(databaseUrl: string, port: number): Promise<string> {
  const apiUrl = `http://localhost:${port}`;
  const smtpReceiver = await startSmtpReceiver({
    port: 0,
    onMail: ({ to, link, text }) => console.log(`Mail to ${to}: ${link ?? text}`),
  });
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpReceiver.url,
    MAIL_FROM: 'Class Glance <no-reply@school.example>',
    PUBLIC_URL: apiUrl,
    // Every interface, as with Expo's server, so that a phone on the same network can connect.
    HOST: '0.0.0.0',
    PORT: String(port),
    CORS_ORIGIN: '*',
  });

  await createDatabaseIfMissing(config.DATABASE_URL);
  await startServer(config, createLogger(process.stdout).child({}, { level: 'warn' }));
  await seedSampleAccount({
    backend: createHttpBackend(apiUrl),
    credentials: SAMPLE_CREDENTIALS,
    createUuid: randomUUID,
  });
  return apiUrl;
}
