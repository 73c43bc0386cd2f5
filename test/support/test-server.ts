import { EventEmitter, once } from 'node:events';

import { type ReceivedMail, startSmtpReceiver } from '@classroom/dev/scripts/smtp-receiver';
import { type Environment, parseConfig } from '@classroom/server/src/config';
import { createLogger } from '@classroom/server/src/logger';
import { startServer } from '@classroom/server/src/start-server';
import getPort from 'get-port';

import { createTestDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const events = new EventEmitter();
  const receiver = await startSmtpReceiver({
    port: 0,
    onMail(mail) {
      mails.push(mail);
      events.emit('mail');
    },
  });

  /** Waits for a mail to `email`, and removes it from `mails`. */
  async function waitForMail(email: string): Promise<ReceivedMail> {
    const mail = mails.find(({ to }) => to === email);
    if (!mail) {
      await once(events, 'mail');
      return waitForMail(email);
    }
    mails.splice(mails.indexOf(mail), 1);
    return mail;
  }

  return { ...receiver, mails, waitForMail };
}

/** Starts the real server in this process on an existing database, with an SMTP receiver. */
export async function startServerInstance(databaseUrl: string, environment: Environment = {}) {
  const mailbox = await startMailbox();
  const port = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'no-reply@school.example',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: port,
    TRUST_PROXY: 'loopback',
    CORS_ORIGIN: '*',
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const server = await startServer(config, logger).catch(async (error) => {
    await mailbox.stop();
    throw error;
  });

  return {
    url: server.url,
    smtpUrl: mailbox.url,
    logLines,
    mails: mailbox.mails,
    waitForMail: mailbox.waitForMail,
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}

/** Starts a server instance on a new database, which `stop` drops. */
export async function startTestServer(environment: Environment = {}) {
  const database = await createTestDatabase();
  const instance = await startServerInstance(database.url, environment).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return {
    ...instance,
    database,
    databaseUrl: database.url,
    async stop() {
      await instance.stop();
      await database.drop();
    },
  };
}
