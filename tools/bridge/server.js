import { once } from "node:events";
import http from "node:http";
import { WebSocketServer } from "ws";
import { MAX_MESSAGE_BYTES } from "../../src/services/bridge/messages.js";
import { Guard } from "./guard.js";
import { LOOPBACK } from "./Noticeboard.js";
import { Page } from "./Page.js";
import { readWebFile } from "./webFiles.js";

export const MAX_OBJECTS = 256;

const HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": "frame-ancestors 'none'",
  "Cross-Origin-Resource-Policy": "same-origin",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
};

const urlOf = (request) => URL.parse(request.url, `http://${LOOPBACK}`);
const nameAfter = (prefix, { pathname }) =>
  pathname.startsWith(prefix) ? pathname.slice(prefix.length) : null;

/**
 * Serves the web export, and objects for its pages. `kinds` maps a name to a function that is
 * handed a Page and gives the object.
 */
export async function startServer({ port, webDirectory, kinds }) {
  const guard = new Guard();
  const streams = new Map();
  const objects = new Set();
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });

  async function answer(request, response) {
    const reply = (status, body, type = "text/plain") =>
      response.writeHead(status, { ...HEADERS, "Content-Type": type }).end(body);
    const url = urlOf(request);
    if (!url) return reply(400, "Bad address.");
    const streamId = nameAfter("/bridge/streams/", url);
    const refusal = guard.checkSource(request) ?? (streamId !== null && guard.checkToken(url));
    if (refusal) return reply(403, refusal);
    if (request.method !== "GET" && request.method !== "HEAD") return reply(405, "Use GET.");

    if (url.pathname === "/bridge/token") {
      return reply(200, JSON.stringify({ token: guard.token }), "application/json");
    }
    const openStream = streams.get(streamId);
    if (streams.delete(streamId)) {
      response.writeHead(200, { ...HEADERS, "Content-Type": "application/octet-stream" });
      response.flushHeaders();
      return openStream(response);
    }
    const file = await readWebFile(webDirectory, url.pathname);
    return file ? reply(200, file.bytes, file.type) : reply(404, "Not found.");
  }

  function upgrade(request, connection, head) {
    const refuse = (status, reason) => {
      connection.on("error", () => connection.destroy());
      const line = `HTTP/1.1 ${status} ${http.STATUS_CODES[status]}`;
      connection.end(`${line}\r\nConnection: close\r\n\r\n${reason}`, () => connection.destroy());
    };
    const url = urlOf(request);
    if (!url) return refuse(400, "Bad address.");
    const refusal = guard.checkSource(request) ?? guard.checkToken(url);
    if (refusal) return refuse(403, refusal);
    const kind = nameAfter("/bridge/objects/", url);
    if (!Object.hasOwn(kinds, kind)) return refuse(404, "Not found.");
    if (objects.size >= MAX_OBJECTS) return refuse(503, "Too many objects.");

    return sockets.handleUpgrade(request, connection, head, (socket) => {
      const page = new Page(socket, streams);
      const life = page.serve(kinds[kind](page)).finally(() => objects.delete(life));
      objects.add(life);
    });
  }

  const server = http.createServer(answer).on("upgrade", upgrade).listen(port, LOOPBACK);
  await once(server, "listening");
  const address = server.address();

  return {
    url: `http://${address.address}:${address.port}`,
    port: address.port,
    token: guard.token,
    /** Settles once every object has been disposed of, so every Mac has been left. */
    async close() {
      server.close();
      server.closeAllConnections();
      for (const socket of sockets.clients) socket.terminate();
      await Promise.all(objects);
    },
  };
}
