const { once } = require("node:events");
const { simpleParser } = require("mailparser");
const { SMTPServer } = require("smtp-server");

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/**
 * Starts a loopback SMTP server. `mails` holds the parsed messages, with `to` as a plain address.
 * Setting `isAvailable` to false simulates an outage. It rejects addresses at rejected.example.
 */
async function startSmtpServer() {
  const smtp = { mails: [], isAvailable: true };
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, callback) {
      callback(smtp.isAvailable ? null : createSmtpError(421, "Service not available"));
    },
    onRcptTo({ address }, session, callback) {
      callback(address.endsWith("@rejected.example") ? createSmtpError(550, "No such user") : null);
    },
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      smtp.mails.push({ ...mail, to: session.envelope.rcptTo[0].address });
      callback();
    },
  });
  // A killed server process resets its connection, which is no failure of the SMTP server.
  server.on("error", () => {});

  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  smtp.url = `smtp://127.0.0.1:${listener.address().port}`;
  smtp.close = () => new Promise((resolve) => server.close(resolve));
  return smtp;
}

module.exports = { startSmtpServer };
