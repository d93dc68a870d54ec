import assert from "node:assert/strict";
import path from "node:path";
import { describe, test } from "node:test";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { RAMP_GREYS, arrange } from "../../tools/practice-mac/desktop/places.js";
import { LAUNCHER, lastJsonLine, runCommand, startCommand } from "../support/command.js";
import { withPracticeMac } from "../support/practiceMac.js";
import { scratchFolder } from "../support/scratch.js";
import { waitFor } from "../support/waitFor.js";

const ACCOUNT = { user: "ada", password: " sécret word ", name: "Study Mac" };
const LIVE = { ...ACCOUNT, video: "live" };

const commandFor = (mac, flags) => [
  ...[process.execPath, LAUNCHER, "check-mac", mac.host],
  ...["--port", String(mac.port), "--user", mac.user, "--json", ...flags.split(" ")],
];

const start = (t, mac, flags, cwd) =>
  startCommand(t, commandFor(mac, flags), { cwd, env: { MAC_PASSWORD: mac.password } });

function inTerminal(t, mac) {
  const line = commandFor(mac, "--seconds 0").map((word) => `'${word}'`);
  return startCommand(t, ["script", "-qec", line.join(" "), "/dev/null"]);
}

async function succeeded({ ended }) {
  const result = await ended;
  assert.equal(result.status, 0, result.stdout + result.stderr);
  return { ...lastJsonLine(result), printed: result.stdout + result.stderr };
}

describe("check-mac", { concurrency: 4 }, () => {
  test("a dropped link is recovered and counted, and replay time runs on through it", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    // The link is cut at the first letter, and the first retry waits a second.
    const events = ["a", "b"].map((text, at) =>
      JSON.stringify({ t: 900 * at, type: "text", text }),
    );
    const folder = scratchFolder(t, { events: events.join("\n") });
    mac.on("log", ({ type }) => type === "text" && setImmediate(() => mac.cutLink()));
    const result = await succeeded(start(t, mac, "--seconds 1 --replay events", folder));
    assert.equal(result.reconnects, 1);
    assert.equal(mac.desktop.text, "a");
    assert.match(result.printed, /reconnecting[^]*Reconnected[^]*Replayed 2 of 2/);
  });

  test("it reports each step and no name, address or key, and saves the picture", async (t) => {
    const mac = await withPracticeMac(t, LIVE);
    const folder = scratchFolder(t);
    const run = start(t, mac, "--seconds 0 --size 480x320@2 --png mac.png", folder);
    const { printed, firstPictureMs, pictures, packets, cpuMs, ...rest } = await succeeded(run);
    const size = { width: 960, height: 640 };
    assert.deepEqual(rest, {
      ok: true,
      error: null,
      ...size,
      codec: "hevc",
      chroma: "444",
      reconnects: 0,
    });
    assert.ok([firstPictureMs, pictures, packets, cpuMs].every((figure) => figure > 0));
    assert.match(printed, /\d+ ms {2}Signed in[^]*\d+ ms {2}Decoded a picture[^]*\d+ KB granted/);
    for (const secret of [...Object.values(ACCOUNT), mac.host, mac.hostKey.slice(0, 16)]) {
      assert.ok(!printed.includes(secret.trim()), secret);
    }

    const image = await loadImage(path.join(folder, "mac.png"));
    assert.deepEqual({ width: image.width, height: image.height }, size);
    const context = createCanvas(size.width, size.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const { ramp } = arrange({ width: 480, height: 320 }, { x: 0, y: 0 });
    for (const [index, grey] of RAMP_GREYS.entries()) {
      const x = ramp.x + (ramp.width * (index + 0.5)) / RAMP_GREYS.length;
      const [red] = context.getImageData(2 * x, 2 * ramp.y + ramp.height, 1, 1).data;
      assert.ok(Math.abs(red - grey) <= 2, `${red} is not ${grey}`);
    }
  });

  test("a replay with a BOM, CRLF and blank lines types and clicks, and leaves nothing held", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const key = { type: "key", usage: 0x0b, text: "h", baseText: "h", mods: [] };
    const pointer = { type: "pointer", x: 100, y: 150, mods: [] };
    const lines = [
      { t: 0, ...key, down: true },
      { t: 0, ...key, down: false },
      { t: 20, type: "text", text: "é" },
      { t: 40, ...pointer, buttons: 1 },
      { t: 50, ...pointer, buttons: 0 },
      { t: 60, type: "key", usage: 0xe3, down: true, mods: ["command"] },
    ].map((event) => JSON.stringify(event));
    const folder = scratchFolder(t, { events: `\ufeff${lines.join("\r\n\r\n")}\r\n` });
    await succeeded(start(t, mac, "--replay events", folder));
    await waitFor(() => mac.viewers.size === 0);
    assert.equal(mac.desktop.text, "hé");
    const { x, y } = mac.log.find(({ type }) => type === "click");
    assert.deepEqual([x, y], [200, 300]);
    assert.ok(mac.log.some(({ key, down }) => key === "leftCommand" && down));
    assert.deepEqual(mac.desktop.heldKeys, []);
  });

  test("--resize ends on a picture of the new size, without a reconnect", async (t) => {
    const mac = await withPracticeMac(t, LIVE);
    const result = await succeeded(
      start(t, mac, "--seconds 0.2 --size 640x480 --resize 400x300@2"),
    );
    assert.deepEqual([result.width, result.height, result.reconnects], [800, 600, 0]);
  });

  test("a refused --resize is reported, and the session goes on", async (t) => {
    const faults = { refuseSize: ({ points }) => points.width === 800 };
    const mac = await withPracticeMac(t, { ...LIVE, faults });
    const result = await succeeded(start(t, mac, "--seconds 0.2 --size 640x480 --resize 800x600"));
    assert.equal(result.width, 640);
    assert.match(result.printed, /refused that size/);
  });

  test("--resize is waited for when only the scale changes", async (t) => {
    const mac = await withPracticeMac(t, LIVE);
    await succeeded(start(t, mac, "--seconds 0 --size 640x480 --resize 320x240@2"));
    assert.deepEqual(mac.displayRequests.at(-1).points, { width: 320, height: 240 });
  });

  test("--resize to a size that has been refused is not waited for", async (t) => {
    const mac = await withPracticeMac(t, { ...ACCOUNT, faults: { refuseSize: true } });
    await succeeded(start(t, mac, "--seconds 0 --size 640x480 --resize 640x480"));
    assert.equal(mac.displayRequests.length, 1);
  });

  test("a stream that stops shortly before the end does not pass unnoticed", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const folder = scratchFolder(t, { events: '{"t":0,"type":"text","text":"a"}' });
    mac.on("log", ({ type }) => type === "text" && mac.stopStream());
    const { reconnects } = await succeeded(start(t, mac, "--seconds 3 --replay events", folder));
    assert.equal(reconnects, 1);
  });

  test("a display that falls asleep is no failure", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const run = start(t, mac, "--seconds 1");
    await run.printed(/Decoded a picture/);
    mac.sleepDisplay();
    assert.equal((await succeeded(run)).reconnects, 0);
  });

  test("loss is counted to the end, however short the visit", async (t) => {
    const loss = ({ flow, frame, index }) => flow === "video" && frame === 1 && index === 0;
    const mac = await withPracticeMac(t, { ...ACCOUNT, animation: true, faults: { loss } });
    const { printed } = await succeeded(start(t, mac, "--seconds 0.7"));
    assert.match(printed, /received, [1-9]\d* lost/);
  });

  test("a refused offer is not reported as accepted", async (t) => {
    const mac = await withPracticeMac(t, { ...ACCOUNT, faults: { refuseOffer: true } });
    const { stdout } = await start(t, mac, "--seconds 0").ended;
    assert.doesNotMatch(stdout, /accepted/);
    assert.match(stdout, /Failed while offering/);
  });

  test("--mirror shows the Mac's own screen", async (t) => {
    const monitors = [{ id: 1, width: 720, height: 450, scale: 1 }];
    const mac = await withPracticeMac(t, { ...LIVE, monitors });
    const { width, height } = await succeeded(start(t, mac, "--seconds 0 --mirror"));
    assert.deepEqual([width, height], [720, 450]);
  });

  test("a wrong password fails with the app's message, a hint and the JSON line", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const result = await runCommand(t, commandFor(mac, "--seconds 0"), { input: "wrong\n" });
    assert.equal(result.status, 1);
    assert.match(result.stdout, /Failed while signing in.*\nWhat to do: If both are right/);
    const { ok, error, pictures } = lastJsonLine(result);
    assert.deepEqual([ok, error, pictures], [false, "Incorrect username or password.", 0]);
  });

  test("a bad file or no password fails before connecting, with the JSON line", async (t) => {
    const nowhere = { host: "127.0.0.1", port: 1, user: "ada" };
    for (const [flags, error] of [
      ["--replay none", "The replay file does not exist."],
      ["--seconds 0", "No password. Type it, or set MAC_PASSWORD."],
    ]) {
      const result = await runCommand(t, commandFor(nowhere, flags));
      assert.equal(result.status, 2);
      assert.equal(lastJsonLine(result).error, error);
    }
  });

  test("Ctrl-C leaves the Mac cleanly, and is not a success", async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const run = start(t, mac, "--seconds 600");
    await run.printed(/Decoded a picture/);
    run.child.kill("SIGINT");
    const result = await run.ended;
    assert.deepEqual([result.status, lastJsonLine(result).error], [1, "Interrupted."]);
  });

  const skip = process.platform !== "linux" && "needs util-linux's script";
  test("a terminal does not show the password as it is typed", { skip }, async (t) => {
    const mac = await withPracticeMac(t, ACCOUNT);
    const run = inTerminal(t, mac);
    await run.printed(/Password: /);
    run.child.stdin.write(`${mac.password}x\x7f\r`);
    assert.ok(!(await succeeded(run)).printed.includes("cret"));
  });

  test("Ctrl-C at the password prompt still gives the JSON line", { skip }, async (t) => {
    const run = inTerminal(t, { host: "127.0.0.1", port: 1, user: "ada" });
    await run.printed(/Password: /);
    run.child.stdin.write("\x03");
    const result = await run.ended;
    assert.deepEqual([result.status, lastJsonLine(result).error], [1, "Interrupted."]);
  });
});
