import { createTransport } from "nodemailer";

import { ApiError } from "../http/errors.ts";
import { OUTBOUND_TIMEOUT_MS } from "../outbound.ts";

export interface MailMessage {
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (recipient: string, message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: OUTBOUND_TIMEOUT_MS,
    connectionTimeout: OUTBOUND_TIMEOUT_MS,
    greetingTimeout: OUTBOUND_TIMEOUT_MS,
    socketTimeout: OUTBOUND_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, message) {
      try {
        await transport.sendMail({
          from: sender,
          to: { name: "", address: recipient },
          ...message,
        });
      } catch (cause) {
        throw new ApiError("mail_unavailable", "The SMTP server did not accept the mail", {
          cause,
        });
      }
    },
  };
}
