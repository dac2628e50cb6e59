import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { getPort } from "../src/http/server.ts";

interface ReceivedMail {
  code: string | null;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  getLatestMail: (email: string) => ReceivedMail | undefined;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps the latest mail of each recipient. */
export async function startInbox(
  onMail?: (email: string, mail: ReceivedMail) => void
): Promise<Inbox> {
  const mailsByRecipient = new Map<string, ReceivedMail>();

  async function receiveMail(stream: NodeJS.ReadableStream): Promise<void> {
    const { to = [], subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
    const mail = { code: /\b\d{6}\b/.exec(text)?.[0] ?? null, subject, text };
    for (const { address = "" } of to) {
      mailsByRecipient.set(address, mail);
      onMail?.(address, mail);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, callback) =>
      void receiveMail(stream).then(() => callback(), callback),
  });
  server.on("error", (error: Error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${getPort(listener)}`,
    getLatestMail: (email) => mailsByRecipient.get(email.trim().toLowerCase()),
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
