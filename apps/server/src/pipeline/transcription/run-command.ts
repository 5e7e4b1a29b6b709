import { spawn } from 'node:child_process';
import { once } from 'node:events';

const MAX_KEPT_OUTPUT_LENGTH = 4000;
const MAX_REPORTED_OUTPUT_LENGTH = 1000;

interface CommandOptions {
  /** Aborting kills the process. */
  signal: AbortSignal;
  onStderr?: (text: string) => void;
}

/** The end of each stream. */
interface CommandOutput {
  stdout: string;
  stderr: string;
}

/** Runs without a shell, because arguments contain user text. Rejects unless the exit code is 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  { signal, onStderr }: CommandOptions,
): Promise<CommandOutput> {
  signal.throwIfAborted();
  const child = spawn(command, commandArguments, {
    signal,
    killSignal: 'SIGKILL',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => {
    output.stdout = (output.stdout + text).slice(-MAX_KEPT_OUTPUT_LENGTH);
  });
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    output.stderr = (output.stderr + text).slice(-MAX_KEPT_OUTPUT_LENGTH);
    onStderr?.(text);
  });

  const [exitCode, exitSignal] = await once(child, 'close');
  if (exitCode !== 0) {
    const details = output.stderr.slice(-MAX_REPORTED_OUTPUT_LENGTH);
    throw new Error(`command ${command} exited with ${exitCode ?? exitSignal}: ${details}`);
  }
  return output;
}
