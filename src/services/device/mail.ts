import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Mail } from '../types';

export const deviceMail: Mail = {
  async compose({ recipient, subject, body }) {
    try {
      if (!(await isAvailableAsync())) return 'unavailable';
      const { status } = await composeAsync({
        recipients: [recipient],
        subject,
        body,
        isHtml: false,
      });
      const isComposed = status === MailComposerStatus.SENT || status === MailComposerStatus.SAVED;
      return isComposed ? 'composed' : 'cancelled';
    } catch {
      // composeAsync throws without a mail app, and while another composer is open.
      return 'unavailable';
    }
  },
};
