import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@visa-timeline/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMessage extends MailMessage {
  code: string | undefined;
  link: string | undefined;
}

export interface MailInbox {
  smtpUrl: string;
  messages: ReceivedMessage[];
  getLatestMessage: (recipient: string) => ReceivedMessage;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps each message and forwards none. */
export async function startMailInbox(
  onMessage?: (message: ReceivedMessage) => void,
): Promise<MailInbox> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        const message = {
          to,
          subject,
          text,
          code: /\b\d{8}\b/.exec(text)?.[0],
          link: /http\S+/.exec(text)?.[0],
        };
        messages.push(message);
        onMessage?.(message);
        acknowledge();
      }, acknowledge);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    getLatestMessage(recipient) {
      const message = messages.findLast(({ to }) => to === recipient);
      if (!message) throw new Error(`The inbox has no message for ${recipient}`);
      return message;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
