import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';

const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

export async function readBytes(file: string): Promise<Buffer> {
  // One byte past the limit is enough to know, whatever the file's real size.
  const bytes = await buffer(createReadStream(locate(file), { end: MAX_FILE_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot read ${locate(file)}: ${reasonOf(error)}.`);
    },
  );
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`${file} is too large. A file can have at most ${MAX_FILE_MB} MB.`);
  }
  return bytes;
}

export async function writeBytes(file: string, bytes: Uint8Array, replace: boolean): Promise<void> {
  await writeFile(locate(file), bytes, { flag: replace ? 'w' : 'wx' }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        error.code === 'EEXIST'
          ? `${file} already exists, and may hold your edits. Choose another name, or add --force to replace it.`
          : `Cannot write ${locate(file)}: ${reasonOf(error)}.`,
      );
    },
  );
}

/** npm runs scripts in the package's folder, and notes in INIT_CWD where the command was typed. */
function locate(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', file);
}

function reasonOf({ errno = 0, message }: NodeJS.ErrnoException): string {
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}
