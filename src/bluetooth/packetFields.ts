/** The little-endian unsigned integer at `offset`, or null when `packet` ends before the field does. */
export function readUnsigned(packet: Uint8Array, offset: number, byteCount: number): number | null {
  if (offset + byteCount > packet.length) return null;
  return packet.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function isBitSet(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}
