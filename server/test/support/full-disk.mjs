// Preloaded into a command: once the file named by FULL_DISK_WHEN exists, writes fail as they do on a full disk.
import fs from 'node:fs';

const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(process.env.FULL_DISK_WHEN)) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};
