import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

const MAIN = 'dist/server/main.mjs';

/** Nothing of the developer's own settings reaches a test's server. */
const environmentWith = (env) => ({
  ...process.env,
  PORT: '0',
  HOST: '127.0.0.1',
  DATA_DIR: ':memory:',
  DATABASE_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  TRUST_PROXY: '',
  CALLS_PER_MINUTE: '',
  ...env,
});

/** Runs one of the built server's commands to its end. */
export function runCommand(args, env = {}) {
  const options = { env: environmentWith(env), encoding: 'utf8', timeout: 50_000 } as const;
  const { status, stdout, stderr } = spawnSync(process.execPath, [MAIN, ...args], options);
  return { status, stdout, stderr };
}

/**
 * Starts the built server on a free loopback port, in local mode and in memory unless `env` says otherwise.
 * `launcher` is a command to run it under.
 */
export async function startServerProcess(env = {}, args = [], launcher = []) {
  const [command, ...rest] = [...launcher, process.execPath, MAIN, ...args];
  const child = spawn(command, rest, { env: environmentWith(env), stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => {
    output += chunk;
    process.stderr.write(chunk);
  });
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
