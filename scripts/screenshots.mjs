import './build.mjs';
import { run } from './prepare.mjs';

run('npx', ['playwright', 'test', '--config', 'e2e/screenshots/playwright.config.mjs']);
