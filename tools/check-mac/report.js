// Nothing here takes a name, an address or a key, so that a report can be posted as it is.

const STEPS = {
  connect: "Reached Screen Sharing",
  signIn: "Signed in",
  keys: "Encrypted the connection",
  display: "The Mac set up its display",
  ports: "The Mac named its video ports",
  answer: "The Mac accepted the video offer",
  packets: "Packets are arriving",
  picture: "Decoded a picture",
};

const DOING = {
  connect: "reaching the Mac",
  signIn: "signing in",
  keys: "starting the session",
  display: "setting up the display",
  ports: "waiting for the video ports",
  answer: "offering the video formats",
  packets: "waiting for the first packet",
  picture: "decoding the first picture",
};

/** Where the app's own hint names something that only the app has. */
const ADVICE = {
  passwordConsentNeeded: "check-mac never reveals a password. The app can, after asking you.",
  noDecoder: "FFmpeg could not decode the stream either. Please post this report.",
  malformed: "Please post this report, with the Mac's model and its version of macOS.",
};

// One key frame can be 1,700 packets, which arrive at once.
const ENOUGH_BUFFER_BYTES = 4 * 2 ** 20;
const RAISE_BUFFER = {
  linux: "sudo sysctl -w net.core.rmem_max=8388608",
  darwin: "sudo sysctl -w kern.ipc.maxsockbuf=16777216",
};

/** Prints what happens, each line with the time since the first TCP connection was begun. */
export class Report {
  #meter;
  #done = new Set();

  constructor(meter) {
    this.#meter = meter;
  }

  note(text) {
    console.log(`${String(Math.round(this.#meter.elapsedMs)).padStart(7)} ms  ${text}`);
  }

  step(name) {
    this.#done.add(name);
    this.note(STEPS[name]);
  }

  totals({ width, height, codec, chroma, pictures, reconnects }) {
    const { packets, lost, droppedFull, keyFrameRequests, receiveBufferBytes } =
      this.#meter.network;
    if (receiveBufferBytes === null) return;
    const rows = {
      Picture: pictures ? `${width}x${height}, ${codec} ${[...chroma].join(":")}` : "none",
      Pictures: pictures,
      Packets: `${packets} received, ${lost} lost, ${droppedFull} dropped here`,
      "Key frames asked for": keyFrameRequests,
      Reconnects: reconnects,
      "Receive buffer": `${Math.round(receiveBufferBytes / 1024)} KB granted`,
      "This computer": `${process.platform} ${process.arch}, Node ${process.versions.node}`,
    };
    console.log();
    for (const [name, value] of Object.entries(rows)) console.log(`${name.padEnd(22)}${value}`);
    if (receiveBufferBytes >= ENOUGH_BUFFER_BYTES) return;
    console.log("\nThat buffer is too small for a large key frame, so packets may be lost here.");
    const command = RAISE_BUFFER[process.platform];
    if (command) console.log(`To raise the system's limit: ${command}`);
  }

  outcome(failure) {
    if (!failure) return console.log("\nOK");
    const step = Object.keys(DOING).find((name) => !this.#done.has(name));
    const when = step && !this.#done.has("picture") ? `while ${DOING[step]}` : "after connecting";
    console.log(`\nFailed ${when}: ${failure.message}`);
    // Other causes are the system's own words, which may hold an address.
    if (failure.code === "malformed") console.log(`Cause: ${failure.cause}`);
    return console.log(`What to do: ${ADVICE[failure.code] ?? failure.hint}`);
  }
}
