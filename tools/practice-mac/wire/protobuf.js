import protobuf from "protobufjs/minimal.js";

const VARINT = 0;
const BYTES = 2;

/** One level of a message: for each field number, its numbers or byte strings in order. */
export function readFields(bytes) {
  const reader = protobuf.Reader.create(bytes);
  const fields = {};
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    const values = (fields[tag >>> 3] ??= []);
    if ((tag & 7) === VARINT) values.push(Number(reader.uint64().toString()));
    else if ((tag & 7) === BYTES) values.push(Buffer.from(reader.bytes()));
    else reader.skipType(tag & 7);
  }
  return fields;
}

/** `{ field: value }`, where a value is a number, a text or a nested message. */
export function writeFields(fields) {
  const writer = protobuf.Writer.create();
  for (const [field, value] of Object.entries(fields)) {
    const tag = Number(field) << 3;
    if (typeof value === "number") writer.uint32(tag | VARINT).uint32(value);
    else if (typeof value === "string") writer.uint32(tag | BYTES).string(value);
    else writer.uint32(tag | BYTES).bytes(writeFields(value));
  }
  return Buffer.from(writer.finish());
}
