import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { waitFor } from './waitFor';

/** Runs an entry point from the repository's root. It inherits none of the server's settings. */
export function spawnServer(command, settings, trustedCertificate = '') {
  const folder = mkdtempSync(join(tmpdir(), 'sighting-'));
  const NODE_EXTRA_CA_CERTS = join(folder, 'certificate.pem');
  writeFileSync(NODE_EXTRA_CA_CERTS, trustedCertificate);

  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|USER$)/.test(name));
  const env = {
    ...Object.fromEntries(inherited),
    HOST: '127.0.0.1',
    PORT: '0',
    NODE_EXTRA_CA_CERTS,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', ...command.split(' ')], {
    cwd: join(__dirname, '../..'),
    env: { ...env, ...settings },
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => {
    rmSync(folder, { recursive: true });
    return code;
  });

  return {
    pid: child.pid,
    exitCode,
    output: () => output,
    async origin() {
      const port = await waitFor(() => output.match(/on port (\d+)/)?.[1]);
      return `http://127.0.0.1:${port}`;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
