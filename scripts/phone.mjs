import { spawn } from 'node:child_process';
import { buildIfStale, installIfMissing } from './prepare.mjs';

installIfMissing();
buildIfStale();

const server = spawn(process.execPath, ['dist/server/main.mjs', 'phone'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
});

// Neither is of use without the other.
function stopBoth() {
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopBoth);
