import { malformed } from "../../utils/errors.js";
import { unitType } from "./codecs.js";

/** The sets of each type that `arrived` holds replace the `known` ones of that type. */
export function mergeParameterSets(codec, known, arrived) {
  return codec.parameterTypes.flatMap((type) => {
    const hasType = (unit) => unitType(codec, unit[0]) === type;
    return (arrived.some(hasType) ? arrived : known).filter(hasType);
  });
}

export const sameParameterSets = (some, others) =>
  some.length === others.length && some.every((unit, at) => unit.join() === others[at].join());

/** What a video sink is opened with; null while a set is missing. Throws if none could show it. */
export function describeFormat(codec, parameterSets) {
  const types = parameterSets.map((unit) => unitType(codec, unit[0]));
  if (!codec.parameterTypes.every((type) => types.includes(type))) return null;
  const { bitDepth, ...picture } = codec.readSps(parameterSets[types.indexOf(codec.spsType)]);
  if (bitDepth !== 8 || !["420", "444"].includes(picture.chroma)) {
    throw malformed("unsupported sample format");
  }
  return { codec: codec.name, parameterSets, ...picture };
}
