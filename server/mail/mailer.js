import nodemailer from "nodemailer";
import { isLoopback } from "../settings.js";

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // Mail carries sign-in codes and links, so it leaves this machine only over TLS.
  if (!isLoopback(smtpUrl)) url.searchParams.set("requireTLS", "true");
  else if (!url.searchParams.has("requireTLS")) url.searchParams.set("ignoreTLS", "true");
  url.searchParams.set("connectionTimeout", "15000");
  url.searchParams.set("socketTimeout", "30000");
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: (address, message) => transport.sendMail({ to: { name: "", address }, ...message }),
  };
}
