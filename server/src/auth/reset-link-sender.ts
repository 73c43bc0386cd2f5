import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/database';
import type { Mailer } from '../mail/mailer';
import { renderResetMail } from '../mail/render-reset-mail';
import { createResetToken } from './password-reset';

export interface ResetLinkSender {
  /**
   * Mails a reset link if `email` has an account. Returns at once, so that neither the response nor
   * its timing depends on the account or the SMTP server.
   */
  sendInBackground: (email: string) => void;
  waitUntilIdle: () => Promise<void>;
}

interface ResetLinkSenderDependencies {
  database: Database;
  mailer: Mailer;
  publicUrl: string;
  logger: FastifyBaseLogger;
}

export function createResetLinkSender(dependencies: ResetLinkSenderDependencies): ResetLinkSender {
  const { database, mailer, publicUrl, logger } = dependencies;
  const pageUrl = `${publicUrl.replace(/\/$/, '')}/reset-password`;
  const pendingDeliveries = new Set<Promise<void>>();

  async function sendResetLink(email: string): Promise<void> {
    const token = await createResetToken(database, email);
    if (token) {
      await mailer.sendMail(renderResetMail({ email, resetUrl: `${pageUrl}?token=${token}` }));
    }
  }

  return {
    sendInBackground(email) {
      const delivery = sendResetLink(email)
        .catch((err: unknown) => logger.error({ err }, 'Failed to send a reset link'))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
    },
    async waitUntilIdle() {
      await Promise.all(pendingDeliveries);
    },
  };
}
