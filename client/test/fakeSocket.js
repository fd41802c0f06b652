/**
 * The server's side of /ws, driven by a test. Pass `createWebSocket` to the fake device or to
 * `createSocketConnection`. Every other function acts on the socket that was created last.
 */
export function createFakeSocketServer() {
  const sockets = [];
  const receivedEvents = [];

  function createWebSocket(url, protocols) {
    const socket = {
      url,
      protocols,
      isClosed: false,
      send: (frame) => receivedEvents.push(JSON.parse(frame)),
      close: () => {
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return socket;
  }

  return {
    sockets,
    createWebSocket,
    acceptConnection: () => sockets.at(-1).onopen?.(),
    closeConnection: (code = 1006) => sockets.at(-1).onclose?.({ code }),
    emitEvent: (type, payload) =>
      sockets.at(-1).onmessage?.({ data: JSON.stringify({ type, payload }) }),
    /** Returns the payloads of the `type` events that the app has sent, oldest first. */
    getPayloads: (type) =>
      receivedEvents.filter((event) => event.type === type).map((event) => event.payload),
  };
}
