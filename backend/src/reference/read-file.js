import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { refuseFile } from './refuse-file.js';

const MAX_MEGABYTES = 5;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

/** The encodings in which Excel saves text in Spain. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const ANSI = 'windows-1252';

/** The text of a file that an operator saved. Nothing past the size limit is read. */
export async function readTextFile(file) {
  const bytes = await buffer(createReadStream(file, { end: MAX_BYTES })).catch((error) => {
    throw refuseFile(
      `Cannot read ${file}: ${error.code === 'ENOENT' ? 'no such file' : error.code}.`,
    );
  });
  if (bytes.length > MAX_BYTES) throw refuseFile(`The file is over ${MAX_MEGABYTES} MB.`);

  const match = chardet
    .analyse(bytes)
    .find(({ name, confidence }) => ENCODINGS.includes(name) && confidence >= 80);
  return iconv.decode(bytes, match?.name ?? ANSI);
}
