import { fromHex, toHex } from "../../utils/bytes.js";

/** The 4096-bit group of RFC 5054. */
export const N = BigInt(
  "0x" +
    "ffffffffffffffffc90fdaa22168c234c4c6628b80dc1cd129024e088a67cc74020bbea63b139b22514a0879" +
    "8e3404ddef9519b3cd3a431b302b0a6df25f14374fe1356d6d51c245e485b576625e7ec6f44c42e9a637ed6b" +
    "0bff5cb6f406b7edee386bfb5a899fa5ae9f24117c4b1fe649286651ece45b3dc2007cb8a163bf0598da4836" +
    "1c55d39a69163fa8fd24cf5f83655d23dca3ad961c62f356208552bb9ed529077096966d670c354e4abc9804" +
    "f1746c08ca18217c32905e462e36ce3be39e772c180e86039b2783a2ec07a28fb5c55df06f4c52c9de2bcbf6" +
    "955817183995497cea956ae515d2261898fa051015728e5a8aaac42dad33170d04507a33a85521abdf1cba64" +
    "ecfb850458dbef0a8aea71575d060c7db3970f85a6e1e4c7abf5ae8cdb0933d71e8c94e04a25619dcee3d226" +
    "1ad2ee6bf12ffa06d98a0864d87602733ec86a64521f2b18177b200cbbe117577a615d6c770988c0bad946e2" +
    "08e24fa074e5ab3143db5bfce0fd108e4b82d120a92108011a723c12a787e6d788719a10bdba5b2699c32718" +
    "6af4e23c1a946834b6150bda2583e9ca2ad44ce8dbbbc2db04de8ef92e8efc141fbecaa6287c59474e6bc05d" +
    "99b2964fa090c3a2233ba186515be7ed1f612970cee2d7afb81bdd762170481cd0069127d5b05aa993b4ea98" +
    "8d8fddc186ffb7dc90a6c08f4df435c934063199ffffffffffffffff",
);
export const GENERATOR = 5n;
export const GROUP_BYTES = 512;

export const toNumber = (bytes) => BigInt(`0x0${toHex(bytes)}`);
export const toPadded = (number) => fromHex(number.toString(16).padStart(2 * GROUP_BYTES, "0"));

// Montgomery multiplication, because BigInt `%` is thirty times slower than this on Hermes.
const BITS = BigInt(8 * GROUP_BYTES);
const MASK = (1n << BITS) - 1n;

/** −N⁻¹ mod 2⁴⁰⁹⁶. Each Newton step doubles the number of bits that are right. */
function negativeInverse() {
  let inverse = 1n;
  for (let bits = 1n; bits < BITS; bits *= 2n) {
    inverse = (inverse * ((N * inverse + 2n) & MASK)) & MASK;
  }
  return inverse;
}
const NEGATIVE_INVERSE = negativeInverse();

function multiply(a, b) {
  const product = a * b;
  const reduced = (product + (((product & MASK) * NEGATIVE_INVERSE) & MASK) * N) >> BITS;
  return reduced >= N ? reduced - N : reduced;
}

/** `base ** exponent mod N`, four bits at a time, awaiting `pace` between them. */
export async function power(base, exponent, pace) {
  const powers = [MASK + 1n - N, (base << BITS) % N];
  while (powers.length < 16) powers.push(multiply(powers[powers.length - 1], powers[1]));
  let result = powers[0];
  for (const digit of exponent.toString(16)) {
    for (let bit = 0; bit < 4; bit++) result = multiply(result, result);
    result = multiply(result, powers[parseInt(digit, 16)]);
    await pace?.();
  }
  return multiply(result, 1n);
}
