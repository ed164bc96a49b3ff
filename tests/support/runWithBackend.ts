// Usage: tsx tests/support/runWithBackend.ts [command [argument...]]
//
// Runs the command against an unseeded backend, and starts that backend unless
// it is already running. With no command, keeps it running until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isPortOpen } from '../../dev/environment/network';
import {
  getPortOffset,
  getPorts,
  setEmulatorVariables,
} from '../../dev/environment/processEnvironment';

/** Keeps the tests off the ports and data of `npm run dev`. */
const TEST_PORT_OFFSET = 20;

async function runCommand([command, ...commandArguments]: string[]) {
  if (!command) {
    console.log('The test backend is ready. Press Ctrl-C to stop it.');
    // The listeners stay, because npm and tsx each repeat the signal.
    await new Promise(resolve =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    return 0;
  }
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  process.on('SIGINT', () => child.kill('SIGINT'));
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function startBackendIfAbsent() {
  if (await isPortOpen(getPorts().control)) {
    return undefined;
  }
  const { startBackend } = await import('../../dev/stack/startBackend');
  return startBackend();
}

async function main() {
  // A nested call inherits the test ports from its parent.
  if (!process.env.NARU_TEST_BACKEND) {
    process.env.NARU_TEST_BACKEND = '1';
    setEmulatorVariables(getPortOffset() + TEST_PORT_OFFSET);
  }
  const backend = await startBackendIfAbsent();
  const exitCode = await runCommand(process.argv.slice(2));
  await backend?.stop();
  process.exit(exitCode);
}

void main();
