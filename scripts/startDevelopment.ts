import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

const PREVIEW_PORT = process.env.PORT ?? '8082';

/** Neither server needs an Expo account or a network. */
const ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function startExpo(startArguments: string[], stdio: StdioOptions): ChildProcess {
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', ...startArguments], { stdio, env: ENVIRONMENT });
}

// The phone's server owns the terminal, for its QR code and keyboard commands.
const servers = [
  startExpo(['dev', '--port', PREVIEW_PORT], ['ignore', 'ignore', 'inherit']),
  startExpo(['--go'], 'inherit'),
];
console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}\n`);

function stopServers(): void {
  servers.forEach((server) => server.kill());
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
