// An app has all of these from its newer Hermes or from Expo; the packaged Hermes has none.

globalThis.TextEncoder ??= class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (char) => char.charCodeAt(0));
  }
};

globalThis.TextDecoder ??= class {
  decode(bytes) {
    const binary = Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join("");
    return decodeURIComponent(escape(binary));
  }
};

Object.getPrototypeOf(Uint8Array.prototype).at ??= function at(index) {
  return this[index < 0 ? this.length + index : index];
};
