import assert from "node:assert/strict";
import test from "node:test";
import { AV_CODEC_ID_H264, AV_CODEC_ID_HEVC } from "node-av/constants";
import { Codec, CodecContext, Frame, Packet } from "node-av/lib";
import { RAMP_GREYS } from "../../tools/practice-mac/desktop/places.js";
import * as clip from "../../tools/practice-mac/media/clipSource.js";
import * as live from "../../tools/practice-mac/media/liveSource.js";
import { hex, join } from "../../tools/practice-mac/wire/bytes.js";
import { withPracticeMac } from "../support/practiceMac.js";

const SIZE = { width: 640, height: 480 };
const FORMATS = [
  { codec: "hevc", chroma: "444" },
  { codec: "hevc", chroma: "420" },
  { codec: "h264", chroma: "420" },
];

/** Gives the function that turns a picture into its planes, luma first. */
function openDecoder(t, codec) {
  const decoder = Codec.findDecoder(codec === "hevc" ? AV_CODEC_ID_HEVC : AV_CODEC_ID_H264);
  const [context, packet, frame] = [new CodecContext(), new Packet(), new Frame()];
  context.allocContext3(decoder);
  context.threadCount = 1;
  context.open2Sync(decoder, null);
  packet.alloc();
  frame.alloc();
  t.after(() => [frame.free(), packet.free(), context.freeContext()]);
  return ([{ units }]) => {
    packet.data = join(...units.flatMap((unit) => [hex("00000001"), unit]));
    assert.equal(context.sendPacketSync(packet), 0);
    assert.equal(context.receiveFrameSync(frame), 0);
    return frame.toBuffer();
  };
}

for (const format of FORMATS) {
  const name = `${format.codec} ${format.chroma}`;

  test(`the live desktop in ${name} keeps its greys, and is encoded only when it changes`, async (t) => {
    const mac = await withPracticeMac(t, { monitors: [{ id: 1, ...SIZE, scale: 1 }] });
    const source = live.openPictures(mac, { ...format, ...SIZE, strips: 1 });
    t.after(() => source.close());
    const decode = openDecoder(t, format.codec);
    const first = decode(await source.next(true));
    const { x, y, width, height } = mac.desktop.places.ramp;
    RAMP_GREYS.forEach((grey, index) => {
      const seen = first[(y + height / 2) * SIZE.width + x + ((index + 0.5) * width) / 5];
      assert.ok(Math.abs(seen - grey) <= 1, `${grey} became ${seen}`);
    });
    assert.deepEqual(await source.next(false), []);
    mac.desktop.editor.type("typed");
    assert.equal(decode(await source.next(false)).equals(first), false);
  });

  test(`the ${name} clip goes round without a key frame and without drift`, async (t) => {
    const source = clip.openPictures(await withPracticeMac(t), { ...format, strips: 1 });
    const decode = openDecoder(t, format.codec);
    const frames = Array.from({ length: 81 }, (_, at) => source.next(at === 0));
    const pictures = frames.map((frame) => decode(frame).toString("base64"));
    assert.equal(frames.filter(([{ isKey }]) => isKey).length, 1);
    assert.equal(new Set(pictures.slice(1)).size, 16);
    assert.deepEqual(pictures.slice(-16), pictures.slice(1, 17));
  });
}
