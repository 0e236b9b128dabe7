// Makes the backend's loopback ports available on the connected Android phone or emulator.
import { execFileSync } from 'node:child_process';

import { PORTS } from 'dev/ports';

for (const port of [PORTS.auth, PORTS.functions, PORTS.bucket, PORTS.metro]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
}
