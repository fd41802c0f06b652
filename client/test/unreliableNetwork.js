import { createHash } from "node:crypto";
import WebSocket from "ws";

const FAULT_PROBABILITY = 0.02;

/**
 * Returns a `createWebSocket` whose sockets fail at points that `seed` determines, and which
 * spreads its connections over `getServerUrls()` like a load balancer.
 *
 * @param {object} options
 * @param {string} options.seed
 * @param {() => string[]} options.getServerUrls
 * @param {(faultName: string) => void} options.onFault
 */
export function createUnreliableSocketFactory({ seed, getServerUrls, onFault }) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  function drawFault(faultName) {
    const isFault = drawFraction() < FAULT_PROBABILITY;
    if (isFault) onFault(faultName);
    return isFault;
  }

  return function createWebSocket(_url, protocols) {
    const serverUrls = getServerUrls();
    const serverUrl = serverUrls[Math.floor(drawFraction() * serverUrls.length)];
    const realSocket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`, protocols);
    const socket = {
      close: () => realSocket.terminate(),
      send(frame) {
        if (drawFault("dropBeforeSend")) realSocket.terminate();
        else if (drawFault("dropAfterSend")) realSocket.send(frame, () => realSocket.terminate());
        else realSocket.send(frame);
      },
    };
    realSocket.onopen = (event) => socket.onopen?.(event);
    realSocket.onerror = (event) => socket.onerror?.(event);
    realSocket.onclose = (event) => socket.onclose?.(event);
    realSocket.onmessage = (event) => {
      const isLost = JSON.parse(event.data).type === "message.ack" && drawFault("lostAck");
      if (!isLost) socket.onmessage?.(event);
    };
    return socket;
  };
}
