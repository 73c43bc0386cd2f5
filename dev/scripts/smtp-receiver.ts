import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The first URL in `text`. */
  link: string | undefined;
}

interface SmtpReceiverOptions {
  /** 0 selects a free port. */
  port: number;
  onMail: (mail: ReceivedMail) => void;
}

interface SmtpReceiver {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on the loopback interface that passes each mail to `onMail`. */
export async function startSmtpReceiver(options: SmtpReceiverOptions): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const link = /https?:\/\/\S+/.exec(text)?.[0];
          options.onMail({ to, subject, text, html: html || '', link });
          callback();
        })
        .catch(callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP receiver: ${error.message}`));

  const tcpServer = smtpServer.listen(options.port, '127.0.0.1');
  await once(tcpServer, 'listening');
  const address = tcpServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${String(address)}`);
  }

  return {
    url: `smtp://127.0.0.1:${address.port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
