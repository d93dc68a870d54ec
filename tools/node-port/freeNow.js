/**
 * Frees the memory behind a view that has it to itself. Left to the collector, a stream's
 * short-lived buffers bring on a full collection twice a second, and input waits behind each.
 */
export const freeNow = ({ buffer }) => void buffer.transfer(0);
