const { once } = require("node:events");
const net = require("node:net");
const { pipeline } = require("node:stream");

/** Starts a loopback proxy to `target` that a test can cut, without stopping the server behind it. */
async function startTcpProxy(target) {
  const sockets = new Set();
  let isCut = false;

  const server = net.createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    const upstream = net.connect({ ...target, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function cutConnections() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: server.address().port,
    cutConnections,
    acceptConnections() {
      isCut = false;
    },
    async close() {
      cutConnections();
      await once(server.close(), "close");
    },
  };
}

module.exports = { startTcpProxy };
