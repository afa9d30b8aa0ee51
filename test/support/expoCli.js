import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI offline in the repository root and returns its standard output. */
export const runExpoCli = (cliArguments) =>
  execFileSync('npx', ['expo', ...cliArguments], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
