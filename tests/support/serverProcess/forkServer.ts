import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs `entryFile` as a child process, and resolves with its first message.
 * The child calls `receiveServerOptions`, then `process.send` once it listens.
 */
export async function forkServer<Ready>(entryFile: string, options: object) {
  const child = fork(entryFile, [JSON.stringify(options)], {
    execArgv: [...process.execArgv, '--expose-gc'],
  });
  const exit = once(child, 'exit');
  const [ready] = await Promise.race([
    once(child, 'message'),
    exit.then(() => [undefined]),
  ]);
  if (!ready) {
    throw new Error(`The server exited at start: entryFile=${entryFile}`);
  }
  return { child, exit, ready: ready as Ready };
}

/** Also makes the child exit when its parent disconnects or dies. */
export function receiveServerOptions<Options>(): Options {
  process.on('disconnect', () => process.exit());
  return JSON.parse(process.argv[2] ?? '');
}
