// A compiled core runs as a child. Each request is a line, "command id words...", with bytes as
// base64; its answer is a line, "ok words..." or "error message". Both go through FIFOs, so that
// calls are synchronous as on a device. Events come on standard error as "event id name words...".
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, openSync, readSync, writeSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { find, run } from "./sources.js";
import { ROOT, withKotlin, withSwift } from "./toolchains.js";

/** Each compiles a core with its harness into `folder`, and gives the command that starts it. */
export const BUILDERS = {
  async kotlin(folder) {
    const jar = path.join(folder, "core.jar");
    const sources = find("modules/mac-stream/android/src/**/core/*.kt", "test/native/kotlin/*.kt");
    await run(withKotlin("kotlinc", "-Werror", "-include-runtime", "-d", jar, ...sources));
    return withKotlin("java", "-cp", jar, "HarnessKt");
  },
  async swift(folder) {
    const program = path.join(folder, "core");
    const sources = find("modules/mac-stream/ios/Core/*.swift", "test/native/swift/*.swift");
    const headers = ["-I", path.join(ROOT, "test/native/swift")];
    const options = ["-O", "-wmo", "-swift-version", "5", "-warnings-as-errors", ...headers];
    await run(withSwift("swiftc", ...options, "-o", program, ...sources));
    return withSwift(program);
  },
};

export class CoreProcess {
  #requests;
  #answers;
  #exited;
  #chunk = Buffer.alloc(1 << 16);
  #listeners = new Map();

  constructor(command, folder) {
    this.folder = folder;
    const fifos = ["requests", "answers"].map((name) => path.join(folder, name));
    execFileSync("mkfifo", fifos);
    const script = 'exec <"$1" >"$2"; shift 2; exec "$@"';
    const child = spawn("sh", ["-c", script, "sh", ...fifos, ...command]);
    this.#exited = once(child, "close");
    this.#requests = openSync(fifos[0], "w");
    this.#answers = openSync(fifos[1], "r");
    createInterface(child.stderr).on("line", (line) => {
      const [kind, id, ...words] = line.split(" ");
      if (kind === "event") this.#listeners.get(id)(...words);
      else console.error(line);
    });
  }

  /** Gives the id under which `onEvent(name, ...words)` hears of a new object. */
  register(onEvent) {
    const id = String(this.#listeners.size);
    this.#listeners.set(id, onEvent);
    return id;
  }

  call(command, id, ...values) {
    if (values.some(Buffer.isBuffer)) throw new TypeError("Expo takes no subclass of Uint8Array");
    const words = values.map((value) =>
      value instanceof Uint8Array ? Buffer.from(value).toString("base64") : value,
    );
    writeSync(this.#requests, `${[command, id, ...words].join(" ")}\n`);
    let line = "";
    while (!line.endsWith("\n")) {
      const count = readSync(this.#answers, this.#chunk);
      if (count === 0) throw new Error(`The core ended during ${command}`);
      line += this.#chunk.toString("utf8", 0, count);
    }
    const [status, ...answer] = line.trim().split(" ");
    if (status !== "ok") throw new Error(answer.join(" "));
    return answer;
  }

  async close() {
    closeSync(this.#requests);
    closeSync(this.#answers);
    await this.#exited;
  }
}
