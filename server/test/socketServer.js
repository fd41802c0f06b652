const { once } = require("node:events");
const http = require("node:http");
const { attachSocketServer } = require("../realtime/socketServer");

/** Starts a further /ws endpoint on the database of `context`, with a listener of its own. */
async function startSocketServer(context, options) {
  const httpServer = http.createServer();
  const socketServer = await attachSocketServer(context, httpServer, options);
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close: () => Promise.all([socketServer.close(), once(httpServer.close(), "close")]),
  };
}

module.exports = { startSocketServer };
