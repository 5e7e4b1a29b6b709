import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { runEntryPoint } from '../../apps/server/src/application/process-lifecycle';
import { createLogger } from '../../apps/server/src/infrastructure/logger';
import { startTemporaryDirectoryCleanup } from '../../apps/server/src/infrastructure/temporary-directory';
import { findInstalledTranscriber } from '../../apps/server/src/pipeline/transcription/configured-transcriber';
import { createFakeTranscriber } from '../../apps/server/test/fake-transcriber';
import { spawnExpo } from '../../scripts/expo-cli';
import { prepareDevelopmentData, seedDemoFamilyOnce } from './development-data';
import { findFreePort } from './free-port';
import { type LocalBackend, startLocalBackend } from './local-backend';
import type { ReceivedMail } from './mail-inbox';

const PREFERRED_PORTS = { api: 3000, phone: 8081, browser: 8082 };
const SHUTDOWN_TIMEOUT_MS = 5_000;
const BUNDLER_POLL_INTERVAL_MS = 250;

type Ports = typeof PREFERRED_PORTS;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

function printMail({ recipient, subject, signInCode }: ReceivedMail): void {
  console.log(
    signInCode
      ? `Sign-in code for ${recipient}: ${signInCode}`
      : `Mail to ${recipient}: ${subject}`,
  );
}

function startBundlers(ports: Ports): ChildProcess[] {
  const env = { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  return [
    spawnExpo('dev/phone', ['start', '--dev-client', '--port', String(ports.phone)], {
      env: { ...env, EXPO_PUBLIC_API_PORT: String(ports.api) },
    }),
    spawnExpo('dev/browser', ['start', '--web', '--localhost', '--port', String(ports.browser)], {
      env: { ...env, EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}` },
    }),
  ];
}

/** It needs no timeout, because a bundler that exits also ends this process. */
async function waitForBundler(port: number): Promise<void> {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
  if (response?.ok) return;
  await delay(BUNDLER_POLL_INTERVAL_MS);
  return waitForBundler(port);
}

async function stopBundler(bundler: ChildProcess): Promise<void> {
  if (bundler.exitCode !== null || bundler.signalCode !== null) return;
  bundler.kill();
  await once(bundler, 'exit');
}

/** Stops everything on a signal, and also when one bundler exits by itself. */
function registerShutdown(backend: LocalBackend, bundlers: ChildProcess[]): void {
  let isStopping = false;

  function shutDown(exitCode: number): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(exitCode), SHUTDOWN_TIMEOUT_MS);
    void Promise.allSettled([backend.close(), ...bundlers.map(stopBundler)]).then(() =>
      process.exit(exitCode),
    );
  }

  process.on('exit', () => bundlers.forEach((bundler) => bundler.kill('SIGKILL')));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));
  for (const bundler of bundlers) bundler.on('exit', (exitCode) => shutDown(exitCode ?? 0));
}

runEntryPoint(async () => {
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
  console.log('Preparing the database…');
  const { databaseName, ...data } = await prepareDevelopmentData(logger);
  const transcriber = await findInstalledTranscriber();
  const ports: Ports = {
    api: await findFreePort(PREFERRED_PORTS.api),
    phone: await findFreePort(PREFERRED_PORTS.phone),
    browser: await findFreePort(PREFERRED_PORTS.browser),
  };
  const previewOrigin = `http://localhost:${ports.browser}`;

  const backend = await startLocalBackend({
    ...data,
    // A phone on the same network must reach the API.
    host: '0.0.0.0',
    port: ports.api,
    previewOrigin,
    transcriber: transcriber ?? createFakeTranscriber(),
    logger,
    onMail: printMail,
  });
  await seedDemoFamilyOnce(backend);
  await backend.startWorker();
  startTemporaryDirectoryCleanup(logger);
  registerShutdown(backend, startBundlers(ports));
  await Promise.all([ports.phone, ports.browser].map(waitForBundler));

  console.log(`
Oftentold is running. Ctrl-C stops it.

  Browser preview   ${previewOrigin}
  Phone             http://${findLanAddress()}:${ports.phone} (in a development build, see docs/phone.md)
  API               ${backend.baseUrl}
  Database          ${databaseName}
  Speech engine     ${transcriber?.engine ?? 'none, so recordings get a sample transcript (see docs/speech.md)'}

Use a test login on the first screen, or any e-mail address: its code is printed here.
`);
});
