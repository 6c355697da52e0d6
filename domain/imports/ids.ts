const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const hex = (bits: number): string => BYTES[(bits >>> 8) & 255]! + BYTES[bits & 255]!;

function stir(bits: number, by: number): number {
  const product = Math.imul(bits, by);
  return product ^ (product >>> 15);
}

/**
 * A uuid of version 8: the row's minute, then 90 bits that follow from its text. The minute keeps a batch's ids side
 * by side in the indexes, and SHA-1 in JavaScript would take longer than all the rest of an import.
 * Changing anything here would make every file that was imported before come in a second time.
 */
export function rowId(minute: number, text: string): string {
  let a = 0x6a09e667;
  let b = 0x3c6ef372;
  let c = 0x510e527f;
  // Three more rounds spread the last character over all the bits.
  for (let at = 0; at < text.length + 3; at++) {
    a = stir(a ^ c ^ (at < text.length ? text.charCodeAt(at) : minute), 0x85ebca6b);
    b = stir(b ^ a, 0xc2b2ae35);
    c = stir(c ^ b, 0x9e3779b1);
  }
  const version = hex(0x8000 | (a & 0x0fff));
  const variant = hex(0x8000 | (b & 0x3fff));
  return `${hex(minute >>> 16)}${hex(minute)}-${hex(a >>> 16)}-${version}-${variant}-${hex(b >>> 16)}${hex(c >>> 16)}${hex(c)}`;
}
