import './build.mjs';

await import(new URL('../dist/server/main.mjs', import.meta.url));
