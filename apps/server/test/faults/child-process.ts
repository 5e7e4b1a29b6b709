import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until';

export interface ChildProcess {
  pid: number;
  /** Resolves to the exit code, or null after a signal. */
  exitCode: Promise<number | null>;
  /** Standard output and standard error so far. */
  getOutput(): string;
  getStandardOutput(): string;
  waitForOutput(text: string): Promise<void>;
  stopProcess(signal: NodeJS.Signals): Promise<number | null>;
}

/** The process is killed when the calling test ends. It inherits only PATH from the environment. */
export function startProcess(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const child = spawn(command, commandArguments, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  let standardOutput = '';
  child.stdout.on('data', (chunk) => (standardOutput += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  async function waitForOutput(text: string) {
    let hasExited = false;
    await Promise.race([
      exitCode.then(() => (hasExited = true)),
      waitUntil(`${command} prints "${text}"`, () => hasExited || output.includes(text)),
    ]);
    if (!output.includes(text))
      throw new Error(`${command} exited without printing "${text}":\n${output}`);
  }

  onTestFinished(async () => void (await stopProcess('SIGKILL')));
  return {
    pid: child.pid!,
    exitCode,
    getOutput: () => output,
    getStandardOutput: () => standardOutput,
    waitForOutput,
    stopProcess,
  };
}
