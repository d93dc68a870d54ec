import protobuf from "protobufjs/minimal.js";

const { Reader, Writer } = protobuf;
const VARINT = 0;
const LENGTH_DELIMITED = 2;

/**
 * Encodes `[field, value]` pairs in order. A value is text, nested pairs, or an integer: a number,
 * or `{ high, low }` for 64 bits.
 */
export function encodeFields(fields) {
  const writer = Writer.create();
  for (const [field, value] of fields) {
    const tag = (wireType) => writer.uint32((field << 3) | wireType);
    if (typeof value === "string") tag(LENGTH_DELIMITED).string(value);
    else if (Array.isArray(value)) tag(LENGTH_DELIMITED).bytes(encodeFields(value));
    else tag(VARINT).uint64(value);
  }
  return writer.finish();
}

/** The first value of each field: the low 32 bits of an integer, or bytes. */
export function decodeFields(bytes) {
  const reader = Reader.create(bytes);
  const fields = {};
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    let value;
    if ((tag & 7) === VARINT) value = reader.uint32();
    else if ((tag & 7) === LENGTH_DELIMITED) value = reader.bytes();
    else reader.skipType(tag & 7);
    fields[tag >>> 3] ??= value;
  }
  return fields;
}
