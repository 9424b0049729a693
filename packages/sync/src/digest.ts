// Looked up once: the loop below runs for every character that is synced.
const { imul } = Math;

const hex = (value: number): string => (value >>> 0).toString(16).padStart(8, '0');

function scramble(value: number): number {
  const mixed = imul(value ^ (value >>> 16), 0x85ebca6b);
  return mixed ^ (mixed >>> 13);
}

/** 64 bits in hex, against accidents and not against forgery. Part of the cloud format: never change it. */
export function digest(text: string): string {
  let high = 0x811c9dc5;
  let low = text.length;
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    high = imul(high ^ unit, 0x01000193);
    low = imul(low ^ (low >>> 15) ^ unit, 0x9e3779b1);
  }
  return hex(scramble(high ^ scramble(low))) + hex(scramble(low));
}
