// Loaded with `--import`, this makes the disk behave in the way that IMITATE_DISK names.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const disk = process.env.IMITATE_DISK;
const { openSync, fsyncSync } = fs;
const { O_CREAT, O_WRONLY, O_RDWR } = fs.constants;
const readOnly = new Map();

const isFolder = fd => fs.fstatSync(fd).isDirectory();

const errorCodeFor = {
  // FlushFileBuffers needs a handle with write access, be it to a file or a folder.
  windows: fd => readOnly.get(fd) && 'EPERM',
  'broken-folders': fd => isFolder(fd) && 'EIO',
  'forbidden-files': fd => !isFolder(fd) && 'EPERM',
}[disk];

fs.openSync = (path, flags = 'r', mode) => {
  // LockFileEx refuses a handle that can only append. Linux refuses to lock one that can only read.
  const isUnlockable = disk === 'windows' && flags === 'a';
  const fd = openSync(path, isUnlockable ? O_CREAT : flags, mode);
  // eslint-disable-next-line no-bitwise
  readOnly.set(fd, typeof flags === 'string' ? flags === 'r' : !(flags & (O_WRONLY | O_RDWR)));
  return fd;
};

fs.fsyncSync = fd => {
  const code = errorCodeFor(fd);
  if (code) {
    throw Object.assign(new Error(`${code}: fsync`), { code });
  }
  fsyncSync(fd);
};

syncBuiltinESMExports();
