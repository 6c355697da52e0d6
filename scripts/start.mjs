import './build.mjs';
import { CALLED_FROM } from './prepare.mjs';

process.chdir(CALLED_FROM);
await import(new URL('../dist/server/main.mjs', import.meta.url));
