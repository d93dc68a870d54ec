import { Timer } from "../../utils/clock.js";
import { Emitter } from "../../utils/Emitter.js";
import { LinkError } from "../../utils/errors.js";
import { AudioOutput } from "./AudioOutput.js";
import { CODECS } from "./codecs.js";
import { Feedback } from "./Feedback.js";
import { LinkPulse } from "./LinkPulse.js";
import { MediaFlow } from "./MediaFlow.js";
import { VideoIntake } from "./VideoIntake.js";
import { VideoOutput } from "./VideoOutput.js";

const VIDEO_SLOTS = 8192;
const AUDIO_SLOTS = 256;
const TASK_MS = 3;
const ALIVE_MS = 250;

/**
 * The two UDP flows of a connection, from packets to sinks. README.md beside this file explains
 * the design. Events: alive, sink, frame, audio, failed.
 */
export class MediaStreams extends Emitter {
  #platform;
  #timer;
  #timerDueAt = Infinity;
  #videoOutput;
  #audioOutput;
  #endpoints = null;
  #audio = null;
  #video = null;
  // `#offer` lasts from start() to stop(); `#run` also ends at suspend().
  #offer = null;
  #run = null;
  #suspended = false;
  #servicing = false;
  #totals = { packets: 0, bytes: 0, lost: 0, keyFrameRequests: 0 };

  constructor({ port, clock }) {
    super();
    this.#platform = { port, clock };
    this.#timer = new Timer(clock);
    this.#videoOutput = new VideoOutput(this.#platform);
    this.#audioOutput = new AudioOutput(this.#platform);
    for (const event of ["sink", "frame", "failed"]) {
      this.#videoOutput.on(event, (payload) => this.emit(event, payload));
    }
    this.#videoOutput.on("changed", this.#service);
    this.#audioOutput.on("audio", () => this.emit("audio"));
  }

  open({ local, peer, audioPort, videoPort }) {
    this.stop();
    const endpoints = [local, peer, audioPort, videoPort].join();
    if (endpoints === this.#endpoints && this.#audio.healthy && this.#video.healthy) return;
    this.#closeFlows();
    const bind = (port, slots) =>
      new MediaFlow(this.#platform, { local, peer, port }, slots, this.#service);
    try {
      this.#audio = bind(audioPort, AUDIO_SLOTS);
      this.#video = bind(videoPort, VIDEO_SLOTS);
    } catch (error) {
      this.#closeFlows();
      throw new LinkError("portsBusy", { cause: error.message });
    }
    if (!this.#suspended) this.#endpoints = endpoints;
  }

  start({ codec, audio, video, accepts }) {
    this.stop();
    this.#audio.setKeys(audio);
    this.#video.setKeys(video);
    const onRequest = () => this.#totals.keyFrameRequests++;
    const feedback = new Feedback({ audio: this.#audio, video: this.#video, onRequest });
    this.#offer = { codec: CODECS[codec], accepts, feedback };
    if (!this.#suspended) this.#beginRun();
    this.#service();
  }

  setAnswer({ videoSsrc }) {
    if (this.#offer) this.#offer.feedback.macSsrc ||= videoSsrc ?? 0;
  }

  stop() {
    if (!this.#offer) return;
    const { packets, bytes, lost } = this.stats();
    Object.assign(this.#totals, { packets, bytes, lost });
    this.#offer = null;
    this.#endRun();
  }

  requestKeyFrame() {
    this.#videoOutput.wantsKey = true;
    this.#service();
  }

  suspend() {
    this.#suspended = true;
    // The system may take the sockets away without a word.
    this.#endpoints = null;
    this.#endRun();
    this.#videoOutput.closeSink();
    this.#audioOutput.reset();
  }

  resume() {
    if (!this.#suspended) return;
    this.#suspended = false;
    if (!this.#offer) return;
    this.#beginRun();
    this.#offer.feedback.wake();
    this.requestKeyFrame();
  }

  setMuted(on) {
    this.#audioOutput.setMuted(on);
  }

  stats() {
    const totals = { ...this.#totals };
    for (const media of this.#offer ? [this.#audio, this.#video] : []) {
      for (const [name, count] of Object.entries(media.totals)) totals[name] += count;
    }
    const {
      received = 0,
      receiveBufferBytes = 0,
      droppedFull = 0,
    } = this.#video?.flow.stats() ?? {};
    const datagrams = received + (this.#audio?.flow.stats().received ?? 0);
    const delayMs = this.#run?.intake.delay.delayMs ?? 0;
    const { pictures } = this.#videoOutput;
    return { ...totals, datagrams, pictures, delayMs, receiveBufferBytes, droppedFull };
  }

  close() {
    this.stop();
    this.suspend();
    this.#closeFlows();
  }

  #beginRun() {
    const { codec, accepts, feedback } = this.#offer;
    const output = this.#videoOutput;
    const media = this.#video;
    const intake = new VideoIntake({ media, codec, output, keyFrames: feedback.keyFrames });
    this.#run = { intake, pulse: new LinkPulse(), aliveAt: -Infinity };
    output.start({ flow: media.flow, codec, accepts });
    this.#audioOutput.start(this.#audio);
    this.#video.deliverTo(intake);
    this.#audio.deliverTo(this.#audioOutput);
  }

  #endRun() {
    if (!this.#run) return;
    this.#run = null;
    this.#timer.stop();
    this.#videoOutput.stop();
    this.#video.deliverTo(null);
    this.#audio.deliverTo(null);
  }

  #closeFlows() {
    this.#audio?.close();
    this.#video?.close();
    this.#audio = this.#video = this.#endpoints = null;
  }

  /** Everything happens here, whether packets, the decoder or the timer woke us. */
  #service = () => {
    if (this.#servicing) return;
    if (!this.#run) {
      this.#video?.discard();
      this.#audio?.discard();
      return;
    }
    this.#servicing = true;
    try {
      const dueAt = this.#work(this.#run);
      if (this.#run) this.#wakeAt(dueAt);
    } finally {
      this.#servicing = false;
    }
  };

  /** Returns when there is next something to do. Any listener may end `run` on the way. */
  #work(run) {
    const { clock } = this.#platform;
    const { intake, pulse } = run;
    const { feedback } = this.#offer;
    const output = this.#videoOutput;
    const deadline = clock.now() + TASK_MS;

    intake.retry();
    const videoDrained = this.#run === run && this.#video.drain(deadline);
    const audioDrained = this.#run === run && this.#audio.drain(deadline);
    if (this.#run !== run) return 0;
    pulse.hear(Math.min(this.#audio.heardAt, this.#video.heardAt));
    pulse.hear(Math.max(this.#audio.heardAt, this.#video.heardAt));

    const now = clock.now();
    // A packet is not missing while it may be waiting in the ring.
    const isStuck =
      videoDrained && (intake.isStuck(pulse, now) || feedback.missesFirstPicture(intake, now));
    const wantsKey = isStuck || (output.wantsKey && !intake.isReceivingKey);
    const dueAt = feedback.send(intake, output.listening && wantsKey, now);
    output.checkProgress(now);
    if (this.#run === run && pulse.heardAt - run.aliveAt >= ALIVE_MS) {
      run.aliveAt = pulse.heardAt;
      this.emit("alive");
    }
    return videoDrained && audioDrained ? dueAt : now;
  }

  #wakeAt(dueAt) {
    if (this.#timer.running && this.#timerDueAt <= dueAt) return;
    this.#timerDueAt = dueAt;
    this.#timer.start(Math.max(0, Math.ceil(dueAt - this.#platform.clock.now())), this.#service);
  }
}
