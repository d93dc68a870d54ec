import { DelayMeter } from "./DelayMeter.js";
import { Depacketizer } from "./Depacketizer.js";
import { PictureAssembler } from "./PictureAssembler.js";
import { swapBytes } from "./ring.js";

// A decoder this far behind catches up sooner by skipping to a key frame.
const MAX_LAG_MS = 500;

/**
 * The consumer of the video flow: feeds the assembler, measures delay, and knows since when a
 * packet has been missing.
 */
export class VideoIntake {
  constructor({ media, codec, output, keyFrames }) {
    this.media = media;
    this.codec = codec;
    this.output = output;
    this.keyFrames = keyFrames;
    this.picture = new Depacketizer(media.flow, codec);
    this.delay = new DelayMeter();
    this.assembler = null;
    this.source = null;
    this.payloadType = -1;
    this.timestampWord = null;
    this.newestIndex = -1;
    // Whether the last packet was video of the picture that is being assembled.
    this.tookLast = false;
    this.unalignedSince = Infinity;
    this.holeIndex = -1;
    this.holeSince = 0;
    // From sender reports, which alone reveal a last picture that was lost whole.
    this.reportedSsrc = null;
    this.sentIndex = -1;
    this.sentAt = 0;
    this.alarmIndex = -1;
    this.trustsReports = true;
  }

  get timestamp() {
    return swapBytes(this.timestampWord) >>> 0;
  }

  get isReceivingKey() {
    return this.picture.parameterSets.length > 0;
  }

  take(source, index, position, start, end, header, timestampWord) {
    const payloadType = (header >> 8) & 127;
    this.tookLast = false;
    if (source !== this.source || payloadType !== this.payloadType) {
      const isVideo = this.codec.payloadTypes.includes(payloadType);
      if (isVideo && source.rank > (this.source?.rank ?? -1)) this.follow(source, position);
      if (source !== this.source) return;
      if (isVideo) this.payloadType = payloadType;
      else start = end; // It still fills its place in the sequence.
    }
    if (timestampWord !== this.timestampWord && index > this.newestIndex && start < end) {
      this.notePicture(index, position, start, end, timestampWord);
    }
    this.assembler.take(index, position, start, end, header, timestampWord);
    this.tookLast = start < end && timestampWord === this.assembler.timestamp;
  }

  takeFollowers(index, start, end, count) {
    return this.tookLast ? this.assembler.takeFollowers(index, start, end, count) : 0;
  }

  takeSenderReport({ ssrc, packetCount }, at) {
    this.reportedSsrc ??= ssrc;
    if (ssrc !== this.source?.ssrc || !this.trustsReports) return;
    this.sentIndex = this.source.lowest + packetCount - 1;
    this.sentAt = at;
  }

  oldestNeeded(cursor) {
    return this.assembler ? this.assembler.oldestNeeded(cursor) : cursor;
  }

  /** Offers again a picture that the decoder had no room for. */
  retry() {
    if (this.assembler?.complete) this.assembler.advance();
  }

  /** Whether only a key frame will get pictures moving again. */
  isStuck(pulse, now) {
    const { assembler, media } = this;
    if (!assembler) return false;
    if (!assembler.aligned) return pulse.isOverdue(this.unalignedSince, now);
    if (assembler.complete) return now - media.arrivalOf(assembler.heldFrom) > MAX_LAG_MS;
    if (assembler.next <= assembler.highest) return pulse.isOverdue(this.holeSeenAt(), now);
    if (assembler.next > assembler.first) {
      // An unfinished picture becomes a hole when the next one arrives, and the wait goes on.
      this.holeIndex = assembler.next;
      this.holeSince = media.packetAt;
      return pulse.isOverdue(this.holeSince, now);
    }
    if (this.sentIndex <= assembler.highest) return false;
    if (!pulse.isOverdue(Math.max(this.sentAt, media.packetAt), now)) return false;
    this.alarmIndex = assembler.next;
    return true;
  }

  holeSeenAt() {
    if (this.holeIndex !== this.assembler.next) {
      this.holeIndex = this.assembler.next;
      this.holeSince = this.media.arrivalOf(this.assembler.positionBehindHole());
    }
    return this.holeSince;
  }

  /** One picture a frame means one SSRC at a time: the one that appeared last. */
  follow(source, position) {
    if (this.source) this.output.breakChain();
    this.source = source;
    this.picture.reset();
    this.assembler = new PictureAssembler(this.picture, this.output);
    this.delay = new DelayMeter();
    this.unalignedSince = this.media.arrivalOf(position);
    this.timestampWord = null;
    this.newestIndex = this.holeIndex = this.sentIndex = this.alarmIndex = -1;
  }

  notePicture(index, position, start, end, timestampWord) {
    const arrival = this.media.arrivalOf(position);
    this.newestIndex = index;
    this.timestampWord = timestampWord;
    this.delay.add(this.timestamp, arrival);
    if (this.picture.belongsToKey(start, end)) this.keyFrames.sawKeyFrame(arrival);
    if (index === this.alarmIndex) {
      // Nothing was missing after all, so this Mac counts its packets some other way.
      this.trustsReports = false;
      this.sentIndex = -1;
    }
  }
}
