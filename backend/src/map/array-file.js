import { closeSync, fstatSync, openSync, readSync, writeFileSync } from 'node:fs';
import { Refusal } from '../refusal.js';

// The file is: the length of a JSON header (4 bytes), that header, then each array's bytes in turn.

const TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
  BigInt64Array,
  BigUint64Array,
};

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

/** Writes named typed arrays, and any JSON value as `meta`. */
export function writeArrayFile(path, arrays, meta = {}) {
  const columns = Object.entries(arrays).map(([name, array]) => {
    const type = array?.[Symbol.toStringTag];
    if (!(type in TYPES)) throw new TypeError(`"${name}" is not a typed array`);
    return { name, type, length: array.length };
  });
  const header = Buffer.from(JSON.stringify({ columns, meta }));
  const file = openSync(path, 'w');
  try {
    for (const part of [Uint32Array.of(header.length), header, ...Object.values(arrays)]) {
      writeFileSync(file, bytesOf(part));
    }
  } finally {
    closeSync(file);
  }
}

/** `{ arrays, meta }`. Each array is read straight into a buffer of its own, with no parsing. */
export function readArrayFile(path) {
  const file = openSync(path, 'r');
  try {
    const { size } = fstatSync(file);
    let position = 0;
    const readNext = (Type, length) => {
      if (position + length * Type.BYTES_PER_ELEMENT > size) {
        throw new Refusal('bad_map', `${path} is incomplete. Rebuild it with "npm run map".`);
      }
      const array = new Type(length);
      const bytes = bytesOf(array);
      for (let done = 0; done < bytes.length;) {
        done += readSync(file, bytes, done, bytes.length - done, position + done);
      }
      position += bytes.length;
      return array;
    };

    const [headerLength] = readNext(Uint32Array, 1);
    const header = new TextDecoder().decode(readNext(Uint8Array, headerLength));
    const { columns, meta } = JSON.parse(header);
    const entries = columns.map(({ name, type, length }) => [name, readNext(TYPES[type], length)]);
    return { arrays: Object.fromEntries(entries), meta };
  } finally {
    closeSync(file);
  }
}
