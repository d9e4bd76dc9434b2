import { spawnSync } from 'node:child_process';

// The preview needs nothing from Expo's servers, and offline mode starts without a network.
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

process.exitCode = status ?? 1;
