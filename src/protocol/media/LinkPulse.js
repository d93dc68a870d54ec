// Sound comes every 10 ms even in silence, so a longer pause means that the network has stalled.
const STALL_MS = 25;
const REORDER_MS = 30;
const PATIENCE_MS = 400;

/**
 * Tells a lost packet from a late one. While the whole link is stalled, a missing packet is only
 * late; once others have been getting through for a while, it is lost.
 */
export class LinkPulse {
  #steadySince = -Infinity;
  heardAt = -Infinity;

  hear(at) {
    if (at <= this.heardAt) return;
    if (at - this.heardAt > STALL_MS) this.#steadySince = at;
    this.heardAt = at;
  }

  /** Whether to give up on a packet that has been missing `since` then. */
  isOverdue(since, now) {
    const steadyMs = this.heardAt - Math.max(since, this.#steadySince);
    return steadyMs >= REORDER_MS || now - since >= PATIENCE_MS;
  }
}
