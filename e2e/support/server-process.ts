import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the built server on a free loopback port, in local mode and in memory unless `env` says otherwise. */
export async function startServerProcess(env = {}, args = []) {
  const child = spawn(process.execPath, ['dist/server/main.mjs', ...args], {
    env: { ...process.env, PORT: '0', DATA_DIR: ':memory:', DATABASE_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /http:\/\/[\w.]+:\d+/.exec(output);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
