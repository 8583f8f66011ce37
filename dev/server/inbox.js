import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP server on loopback that keeps what it receives. While `refusing`, it turns mail away. */
export async function startInbox() {
  const inbox = { mails: [], refusing: false, refused: 0 };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(address, session, done) {
      inbox.refused += inbox.refusing;
      done(inbox.refusing ? Object.assign(new Error("Try later"), { responseCode: 451 }) : null);
    },
    onData(stream, session, done) {
      simpleParser(stream).then((mail) => {
        inbox.mails.push(mail);
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
