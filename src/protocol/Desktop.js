import { createPacer, Timer } from "../utils/clock.js";
import { LinkError, malformed } from "../utils/errors.js";
import { MacClipboard } from "./clipboard/MacClipboard.js";
import { InputSender } from "./InputSender.js";
import {
  CONTROL_MODE,
  KEY_REQUEST,
  ONE_PIXEL_PAIR,
  RECORDS_START,
  VIEWER_HELLO,
} from "./messages/clientMessages.js";
import { CursorShapes } from "./messages/CursorShapes.js";
import { readMessage, Status } from "./messages/readMessage.js";
import { Stream } from "./stream/Stream.js";
import { blockEncryptor, unwrapRecordKeys } from "./transport/records.js";

const HEARTBEAT_GAP_MS = 250;
const STATS_MS = 1000;
const LEAVE_MS = 10_000;

/**
 * A signed-in connection: starts the records, then hands each of the Mac's messages to the part
 * that it concerns. `report(event, payload)` tells the link; `fail(error)` ends it.
 */
export class Desktop {
  /** Null until the first picture. */
  input = null;
  #context;
  #sender = null;
  #shapes = new CursorShapes();
  #cursor = null;
  #cursorVisible = true;
  #lastHeartbeatAt = -Infinity;
  #statsTimer;

  constructor(context) {
    const { port, clock, channel, formats, mac, options, report, fail } = context;
    this.#context = context;
    this.#statsTimer = new Timer(clock);

    this.clipboard = new MacClipboard({ channel, clock, watching: options.watchClipboard });
    this.clipboard.on("item", (item) => report("clipboard", item));

    const { display: size, displayId } = options;
    const { captureRestricted } = mac;
    this.stream = new Stream({ port, clock, channel, formats, size, displayId, captureRestricted });
    this.stream.media.setMuted(options.muted);
    this.stream.on("failed", fail);
    this.stream.once("frame", () => this.#onFirstPicture());
    for (const event of ["step", "settled", "busy", "alive", "sink", "frame", "audio"]) {
      this.stream.on(event, (payload) => report(event, payload));
    }
  }

  /** Sends the opening messages, and resolves once both directions are encrypted. */
  async open(wrapKey) {
    const { port, clock, channel, mac } = this.#context;
    channel.send(VIEWER_HELLO);
    channel.send(CONTROL_MODE);
    this.clipboard.renewWatch();
    channel.send(KEY_REQUEST);
    this.stream.negotiator.requestFirstDisplay();

    // Anyone on the network could have written what comes in clear, so little of it is believed.
    const early = {};
    while (!early.keys) {
      await readMessage(channel.incoming, (notice) => {
        if (notice.type === "status") this.#onSessionStatus(notice.code);
        else early[notice.type] = notice;
      });
    }
    const keys = unwrapRecordKeys(port.crypto, wrapKey, early.keys.body);
    channel.send(RECORDS_START);
    channel.startRecords(keys, () => this.#onRecord());
    const encrypt = blockEncryptor(port.crypto, keys.key);
    this.#sender = new InputSender({ channel, clock, encrypt, takesGestures: mac.takesGestures });

    this.#armUpdates();
    this.stream.negotiator.start();
    for (const notice of [early.layout, early.keyboard, early.cursor]) {
      if (notice) await this.#handle(notice);
    }
  }

  /** Reads until the connection ends, which is always by rejection. */
  async run() {
    try {
      for (;;) await readMessage(this.#context.channel.incoming, (notice) => this.#handle(notice));
    } finally {
      this.stream.negotiator.close();
    }
  }

  async leave() {
    const { channel, clock } = this.#context;
    // The last counts, which would otherwise be up to a second old.
    if (this.#statsTimer.running) this.#context.report("stats", this.stream.media.stats());
    this.#statsTimer.stop();
    this.clipboard.close();
    this.input?.close();
    this.input = null;

    const limit = new Timer(clock);
    const withdrawn = this.stream.leave().then(() => channel.flushed());
    await Promise.race([withdrawn, new Promise((resolve) => limit.start(LEAVE_MS, resolve))]);
    limit.stop();
    channel.close();
    await this.stream.close();
  }

  #handle(notice) {
    const { stream } = this;
    switch (notice.type) {
      case "status":
        return this.#onStatus(notice.code);
      case "layout":
        return this.#onLayout(notice.layout);
      case "ports":
        return stream.negotiator.onPorts(notice.ports);
      case "answer":
        return stream.onAnswer(notice.answer);
      case "offerRefused":
        return stream.onRefusal(notice);
      case "cursor":
        return this.#onCursor(notice);
      case "clipboard":
        return this.clipboard.onContents(notice);
      case "keyboard": {
        const { secureInput, layoutName } = notice;
        return this.#context.report("keyboard", { secureInput, layoutName });
      }
      default:
        throw malformed("a second set of keys");
    }
  }

  #armUpdates() {
    for (const message of ONE_PIXEL_PAIR) this.#context.channel.send(message);
  }

  #onLayout(layout) {
    this.#armUpdates();
    this.clipboard.renewWatch();
    if (!layout) return;
    this.#sender.setLayout(layout);
    this.#context.report("layout", layout);
    this.stream.negotiator.onLayout(layout);
  }

  #onSessionStatus(code) {
    const { fail } = this.#context;
    if (code === Status.ended) fail(new LinkError("endedByMac"));
    else if (code === Status.watchOnly && !this.input) fail(new LinkError("watchOnly"));
    else if (code === Status.watchOnly) this.#setMayControl(false);
    else if (code === Status.mayControl) this.#setMayControl(true);
    else if (code === Status.displaysAsleep) this.stream.setAsleep(true);
    else if (code === Status.displaysAwake) this.stream.setAsleep(false);
  }

  #setMayControl(mayControl) {
    this.input?.setMayControl(mayControl);
    this.#context.report("control", mayControl);
  }

  #onStatus(code) {
    if (code === Status.clipboardChanged) return this.clipboard.onChanged();
    if (code !== Status.cursorHidden && code !== Status.cursorShown) {
      return this.#onSessionStatus(code);
    }
    this.#cursorVisible = code === Status.cursorShown;
    this.#reportCursor();
  }

  async #onCursor(rectangle) {
    const pace = createPacer(this.#context.clock);
    // A shape that will not inflate is not worth the connection, and would come again on the next.
    const shape = await this.#shapes.select(rectangle, pace).catch(() => null);
    if (!shape || shape === this.#cursor) return;
    this.#cursor = shape;
    this.#reportCursor();
  }

  #reportCursor() {
    if (!this.#cursor) return;
    this.#context.report("cursor", { ...this.#cursor, visible: this.#cursorVisible });
  }

  #onRecord() {
    const now = this.#context.clock.now();
    if (now - this.#lastHeartbeatAt < HEARTBEAT_GAP_MS) return;
    this.#lastHeartbeatAt = now;
    this.#context.report("heartbeat");
  }

  #onFirstPicture() {
    this.input = this.#sender;
    this.input.warmUp();
    this.#reportStatsLater();
    this.#context.report("state", "streaming");
  }

  #reportStatsLater() {
    this.#statsTimer.start(STATS_MS, () => {
      this.#reportStatsLater();
      this.#context.report("stats", this.stream.media.stats());
    });
  }
}
