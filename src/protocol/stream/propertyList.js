import { parse } from "@plist/binary.parse";
import { ByteReader } from "../../utils/bytes.js";
import { malformed } from "../../utils/errors.js";

const MAX_OBJECTS = 64;
// An object begins with a marker: its kind in the high four bits, and a count in the low four.
const Kind = { integer: 1, date: 3, data: 4, ascii: 5, utf16: 6, array: 10, dictionary: 13 };
const COUNTED_KINDS = [Kind.data, Kind.ascii, Kind.utf16, Kind.dictionary];
const DATE_COUNT = 3;
const COUNT_FOLLOWS = 15;

function expect(holds) {
  if (!holds) throw malformed("property list");
}

const readNumber = (reader, size) => reader.bytes(size).reduce((sum, byte) => sum * 256 + byte, 0);

/** The library answers an odd date or count with `console.error`, so those are refused here. */
function readMarker(object) {
  const marker = object.u8();
  const [kind, count] = [marker >> 4, marker & 15];
  expect(kind !== Kind.date || count === DATE_COUNT);
  if (count !== COUNT_FOLLOWS || !COUNTED_KINDS.includes(kind)) return { kind, count };
  const countMarker = object.u8();
  expect(countMarker >> 4 === Kind.integer);
  return { kind, count: readNumber(object, 2 ** (countMarker & 15)) };
}

/**
 * Parses a binary property list that is one short dictionary of plain values. The library follows
 * references without limit and copies what it finds, so any other list, however small, could keep
 * it busy for years or fill memory.
 */
export function parseFlatList(list) {
  const from = (offset) => new ByteReader(list, "property list").skip(offset);
  const trailer = new ByteReader(list.subarray(-32), "property list").skip(6);
  const [offsetBytes, referenceBytes] = [trailer.u8(), trailer.u8()];
  const objects = trailer.skip(4).u32();
  const top = trailer.skip(4).u32();
  const table = from(trailer.skip(4).u32());
  expect(objects <= MAX_OBJECTS && top < objects);
  const offsets = Array.from({ length: objects }, () => readNumber(table, offsetBytes));

  const dictionary = from(offsets[top]);
  const { kind, count: entries } = readMarker(dictionary);
  expect(kind === Kind.dictionary && entries <= MAX_OBJECTS);
  for (let left = 2 * entries; left > 0; left--) {
    const index = readNumber(dictionary, referenceBytes);
    expect(index < objects && readMarker(from(offsets[index])).kind < Kind.array);
  }
  return parse(Uint8Array.from(list).buffer);
}
