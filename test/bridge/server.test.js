import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import test from "node:test";
import WebSocket from "ws";
import { MAX_MESSAGE_BYTES, encodeMessage } from "../../src/services/bridge/messages.js";
import { RemoteObject } from "../../src/services/bridge/RemoteObject.js";
import { MAX_OBJECTS, startServer } from "../../tools/bridge/server.js";
import { scratchFolder } from "../support/scratch.js";
import { waitFor } from "../support/waitFor.js";

async function serve(t) {
  const folder = scratchFolder(t, { "web/index.html": "the app", "private.txt": "private" });
  const seen = { made: 0, disposed: 0, notes: [] };
  const sample = (page) => {
    seen.made++;
    const methods = {
      echo: async (value) => value,
      note: (value) => void seen.notes.push(value),
      shout: (value) => page.emit("shouted", value),
      fail: () => Promise.reject(new Error("It failed.")),
      hang: () => new Promise(() => {}),
      offer: () => page.offerStream((response) => response.end("bulk")),
    };
    return { methods, dispose: () => seen.disposed++ };
  };
  const webDirectory = path.join(folder, "web");
  const server = await startServer({ port: 0, webDirectory, kinds: { sample } });
  t.after(() => server.close());
  return { server, seen };
}

async function get({ port }, target, headers = {}) {
  const request = http.get({ host: "127.0.0.1", port, path: target, headers });
  const [response] = await once(request, "response");
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

/** An open socket, or the status with which it was refused. */
function dial({ port, token }, { query = `?token=${token}`, kind = "sample", headers } = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/bridge/objects/${kind}${query}`, {
    headers,
  });
  return new Promise((resolve) => {
    socket.on("open", () => resolve(socket)).on("error", () => {});
    socket.on("unexpected-response", (_, response) => resolve(response.statusCode));
  });
}

test("the page is served on loopback only, and may not be framed or read by another site", async (t) => {
  const { server } = await serve(t);
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:/);
  const { body, headers } = await get(server, "/", { host: `localhost:${server.port}` });
  assert.equal(body, "the app");
  assert.equal(headers["content-security-policy"], "frame-ancestors 'none'");
  assert.equal(headers["cross-origin-resource-policy"], "same-origin");
  assert.equal(headers["access-control-allow-origin"], undefined);
});

for (const [what, headersFor] of Object.entries({
  "a foreign Host": (port) => ({ host: `rebound.example:${port}` }),
  "a Host that only starts like ours": (port) => ({ host: `localhost:${port}.example` }),
  "a foreign Origin": () => ({ origin: "http://other.example" }),
  "the Origin of another local port": (port) => ({ origin: `http://127.0.0.1:${port + 1}` }),
  "a sandboxed page's Origin": () => ({ origin: "null" }),
})) {
  test(`${what} is refused, even with the token`, async (t) => {
    const { server, seen } = await serve(t);
    const headers = headersFor(server.port);
    for (const target of ["/", "/bridge/token", `/bridge/streams/any?token=${server.token}`]) {
      assert.equal((await get(server, target, headers)).status, 403);
    }
    assert.equal(await dial(server, { headers }), 403);
    assert.equal(seen.made, 0);
  });
}

test("a missing token, a wrong one and another run's are refused", async (t) => {
  const { server, seen } = await serve(t);
  const other = await serve(t);
  for (const query of ["", "?token=", "?token=%C3%A9", `?token=${other.server.token}`]) {
    assert.equal(await dial(server, { query, headers: { origin: server.url } }), 403);
    assert.equal((await get(server, `/bridge/streams/any${query}`)).status, 403);
  }
  assert.equal(seen.made, 0);
});

test("nothing outside the export is served", async (t) => {
  const { server } = await serve(t);
  for (const target of ["/../private.txt", "/..%2Fprivate.txt", "/%00", "/%E0%A4%A"]) {
    assert.equal((await get(server, target)).status, 404);
  }
  assert.equal((await get(server, "//")).status, 400);
  assert.equal(await dial(server, { kind: "constructor" }), 404);
});

test("calls run in order, and results, failures and events come back", async (t) => {
  const { server, seen } = await serve(t);
  const remote = new RemoteObject("sample", server.url);
  const shouted = once(remote, "shouted");
  remote.send("note", 1);
  remote.send("shout", { bytes: Uint8Array.of(7) });
  remote.send("note", 2);
  assert.deepEqual(await remote.call("echo", [undefined, "é"]), [undefined, "é"]);
  assert.deepEqual(seen.notes, [1, 2]);
  assert.deepEqual(await shouted, [{ bytes: Uint8Array.of(7) }]);
  await assert.rejects(remote.call("fail"), /It failed/);

  remote.release();
  await waitFor(() => seen.disposed === 1);
});

test("a stream on offer opens once", async (t) => {
  const { server } = await serve(t);
  const remote = new RemoteObject("sample", server.url);
  const id = await remote.call("offer");
  assert.equal(await text(await remote.openStream(id)), "bulk");
  await assert.rejects(remote.openStream(id));
});

test("when the bridge stops, objects are disposed of and the page is told", async (t) => {
  const { server, seen } = await serve(t);
  const remote = new RemoteObject("sample", server.url);
  const lost = once(remote, "bridgeLost");
  const rejected = assert.rejects(remote.call("hang"), /not running/);
  await remote.call("echo");
  await server.close();
  assert.equal(seen.disposed, 1);
  await Promise.all([lost, rejected]);
  await once(new RemoteObject("sample", server.url), "bridgeLost");
});

for (const [what, message] of Object.entries({
  "an oversized message": () => new Uint8Array(MAX_MESSAGE_BYTES + 1),
  "a message that is not one": () => "hello",
  "an empty message": () => encodeMessage(null),
  "a method that is not on offer": () => encodeMessage({ method: "constructor", args: [] }),
  "a failure that nobody waits for": () => encodeMessage({ method: "fail", args: [] }),
})) {
  test(`${what} ends that object and no other`, async (t) => {
    const { server, seen } = await serve(t);
    const bystander = new RemoteObject("sample", server.url);
    const socket = await dial(server);
    socket.send(message());
    await waitFor(() => socket.readyState === WebSocket.CLOSED && seen.disposed === 1);
    assert.equal(await bystander.call("echo", "still here"), "still here");
  });
}

test("objects past the limit are refused", async (t) => {
  const { server } = await serve(t);
  for (let count = 0; count < MAX_OBJECTS; count++) await dial(server);
  assert.equal(await dial(server), 503);
});
