import { randomBytes, timingSafeEqual } from "node:crypto";

/**
 * Decides who may use the bridge, which opens sockets for its page. Only the page that the bridge
 * served may: another site cannot read the token, forge Origin, or, by pointing its own name at
 * loopback, forge Host.
 */
export class Guard {
  token = randomBytes(32).toString("hex");

  /** For every request. Gives the reason for a refusal, or null. */
  checkSource({ headers, socket }) {
    const hosts = ["127.0.0.1", "localhost"].map(
      (name) => new URL(`http://${name}:${socket.localPort}`).host,
    );
    if (!hosts.includes(headers.host?.toLowerCase())) return "Wrong Host.";
    const { origin } = headers;
    if (origin !== undefined && origin !== `http://${headers.host}`) return "Wrong Origin.";
    return null;
  }

  /** For objects and streams. */
  checkToken(url) {
    const given = Buffer.from(url.searchParams.get("token") ?? "");
    const right = Buffer.from(this.token);
    return given.length === right.length && timingSafeEqual(given, right) ? null : "Wrong token.";
  }
}
