const { CLOSE_CODES } = require("./closeCodes");

const MAX_FRAMES_PER_HEARTBEAT = 2000;
const MAX_PENDING_FRAME_COUNT = 32;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** One authenticated socket. It handles its frames one at a time, in order of arrival. */
class SocketSession {
  #socket;
  #handleFrame;
  #isAlive = true;
  #isClosing = false;
  #recentFrameCount = 0;
  #pendingFrameCount = 0;
  #lastFrameHandled = Promise.resolve();

  /**
   * @param {import("ws").WebSocket} socket
   * @param {import("../context").Viewer} viewer
   * @param {(session: SocketSession, frame: Buffer) => Promise<void>} handleFrame Never rejects.
   */
  constructor(socket, viewer, handleFrame) {
    this.viewer = viewer;
    this.#socket = socket;
    this.#handleFrame = handleFrame;
    socket.on("message", (frame) => this.#enqueueFrame(frame));
    socket.on("pong", () => {
      this.#isAlive = true;
    });
  }

  sendEvent(type, payload) {
    // A client that does not read its socket would otherwise grow the send buffer without limit.
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify({ type, payload }));
  }

  /** Pings the client, or terminates the socket if the previous ping got no pong. */
  checkHeartbeat() {
    if (this.#isAlive) this.#socket.ping();
    else this.#socket.terminate();
    this.#isAlive = false;
    this.#recentFrameCount = 0;
  }

  /** Discards the waiting frames, and resolves when the frame in progress has been handled. */
  drainFrames() {
    this.#isClosing = true;
    return this.#lastFrameHandled;
  }

  close(closeCode) {
    this.#isClosing = true;
    this.#socket.close(closeCode);
  }

  #enqueueFrame(frame) {
    this.#recentFrameCount += 1;
    if (this.#recentFrameCount > MAX_FRAMES_PER_HEARTBEAT) this.close(CLOSE_CODES.policyViolation);
    if (this.#isClosing) return;

    this.#pendingFrameCount += 1;
    if (this.#pendingFrameCount >= MAX_PENDING_FRAME_COUNT) this.#socket.pause();
    this.#lastFrameHandled = this.#lastFrameHandled.then(() => this.#dequeueFrame(frame));
  }

  async #dequeueFrame(frame) {
    if (!this.#isClosing) await this.#handleFrame(this, frame);
    this.#pendingFrameCount -= 1;
    if (this.#pendingFrameCount === 0) this.#socket.resume();
  }
}

module.exports = { SocketSession };
