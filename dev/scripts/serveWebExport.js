// Exports the dev entry for the browser in production mode, and serves it on the loopback address.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { WEB_ORIGIN } from '../automation/webServer';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: DEV_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});

const { port, hostname } = new URL(WEB_ORIGIN);
createServer(sirv(OUTPUT_DIRECTORY, { dev: true })).listen(port, hostname);
