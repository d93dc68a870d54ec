import { Session } from "../../src/session/Session.js";
import { Timer } from "../../src/utils/clock.js";
import { describeFailure } from "../../src/utils/errors.js";
import { isSameSize } from "../../src/utils/presets.js";

// How long a reconnect or resize that is under way when time is up may take to finish.
const OVERTIME_MS = 120_000;

export const INTERRUPTED = { message: "Interrupted.", hint: "Run it again, and let it finish." };

/** One session of a given length, with an optional resize halfway through. */
export class Visit {
  session;
  firstPictureMs = null;
  #plan;
  #clock;
  #meter;
  #report;
  #halfway;
  #deadline;
  #outcome = Promise.withResolvers();
  #timeIsUp = false;
  #awaitedSize = null;

  constructor({ plan, clock, meter, report }) {
    this.#plan = plan;
    this.#clock = clock;
    this.#meter = meter;
    this.#report = report;
    this.#halfway = new Timer(clock);
    this.#deadline = new Timer(clock);
    this.session = new Session({ createLink: meter.createLink, clock });
  }

  /** Gives the failure, or null, once the Mac has been left. */
  async run(credentials, replay) {
    const { session } = this;
    const { host, port, size, mirror } = this.#plan;
    let before = session.snapshot;
    session.on("change", (snapshot) => {
      this.#follow(snapshot, before);
      before = snapshot;
    });
    session.on("step", ({ name }) => this.#report.step(name));
    session.on("notice", ({ message }) => {
      this.#awaitedSize = null;
      this.#report.note(message);
    });
    session.once("frame", () => this.#begin(replay));
    // Not when time is up, or a Mac that died in the last few seconds would pass.
    this.#meter.on("heard", () => this.#endIfDone());
    const displayMode = mirror ? "mirror" : "virtual";
    session.start({ host, port, credentials, size, displayMode, clipboardSync: false });

    const failure = await this.#outcome.promise;
    const { watchOnly } = session.snapshot;
    this.#halfway.stop();
    this.#deadline.stop();
    replay?.stop();
    await session.end();
    return failure ?? (replay && watchOnly ? describeFailure("watchOnly") : null);
  }

  interrupt() {
    this.#outcome.resolve(INTERRUPTED);
  }

  #begin(replay) {
    const { stayMs, size, resize } = this.#plan;
    this.firstPictureMs = Math.round(this.#meter.elapsedMs);
    replay?.start(this.#clock.now());
    if (resize) {
      if (!isSameSize(size, resize)) this.#awaitedSize = resize;
      this.#halfway.start(stayMs / 2, () => {
        this.#report.note(`Asking for ${resize.width}x${resize.height}@${resize.scale}`);
        this.session.setSize(resize);
      });
    }
    this.#deadline.start(stayMs, () => {
      this.#timeIsUp = true;
      this.#deadline.start(OVERTIME_MS, () =>
        this.#outcome.resolve(describeFailure("streamStalled")),
      );
    });
  }

  #follow(now, before) {
    const became = (name, value = true) => now[name] === value && before[name] !== value;
    if (became("waitingForPermission")) this.#report.note("Asking the person at the Mac");
    if (became("watchOnly")) this.#report.note(describeFailure("watchOnly").message);
    if (became("state", "reconnecting")) this.#report.note("The stream stopped; reconnecting");
    if (now.reconnects > before.reconnects) this.#report.note("Reconnected");
    if (now.state === "failed") this.#outcome.resolve(now.error);
  }

  #endIfDone() {
    const { state, resizing, scale } = this.session.snapshot;
    if (!this.#timeIsUp || state !== "streaming" || resizing) return;
    const size = this.#awaitedSize;
    const { width, height } = this.#meter.lastPicture;
    if (size && !isSameSize(size, { width: width / scale, height: height / scale, scale })) return;
    this.#outcome.resolve(null);
  }
}
