import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { UserCommand } from '../../../domain/trading/matching/types';
import { CommandQueue, type BatchCommitter } from './CommandQueue';

const RESULT = { errorCode: 'not_found' } as const;

function createCommands(
  orderIds: string[],
  marketId = 'btc_krw',
): UserCommand[] {
  return orderIds.map(orderId => ({
    type: 'cancel',
    userId: 'user1',
    marketId,
    orderId,
  }));
}

function createQueue(maxBatchSize = 100) {
  const commitBatch = jest.fn<
    ReturnType<BatchCommitter>,
    Parameters<BatchCommitter>
  >(async (_, commands) => ({
    results: commands.map(() => RESULT),
    hasDueActivations: false,
  }));
  const queue = new CommandQueue(
    {
      logger: { warn() {}, error() {} },
      settings: { maxBatchSize, minBatchIntervalMs: 0 },
    },
    commitBatch,
  );
  const listBatches = () =>
    commitBatch.mock.calls.map(([, commands]) =>
      commands.map(command => 'orderId' in command && command.orderId),
    );
  /** Returns the function that lets the next commit finish. */
  function blockNextCommit() {
    let releaseCommit = () => {};
    const release = new Promise<void>(resolve => (releaseCommit = resolve));
    commitBatch.mockReturnValueOnce(
      release.then(() => ({ results: [RESULT], hasDueActivations: false })),
    );
    return releaseCommit;
  }
  return { queue, commitBatch, listBatches, blockNextCommit };
}

it('puts the calls that arrive during a commit into one batch', async () => {
  const { queue, listBatches, blockNextCommit } = createQueue();
  const releaseCommit = blockNextCommit();
  const calls = [];

  for (const orderId of ['a', 'b', 'c']) {
    calls.push(queue.submitCommands(createCommands([orderId])));
    await waitForNextTurn();
  }
  releaseCommit();
  await Promise.all(calls);

  expect(listBatches()).toEqual([['a'], ['b', 'c']]);
});

it('commits one market at a time', async () => {
  const { queue, listBatches, blockNextCommit } = createQueue();
  blockNextCommit();

  void queue.submitCommands(createCommands(['a'], 'btc_krw'));
  void queue.submitCommands(createCommands(['b'], 'eth_krw'));
  await waitForNextTurn();

  expect(listBatches()).toEqual([['a']]);
});

it('splits a call at maxBatchSize', async () => {
  const { queue, listBatches } = createQueue(2);

  await queue.submitCommands(createCommands(['a', 'b', 'c']));

  expect(listBatches()).toEqual([['a', 'b'], ['c']]);
});

it('puts the commands that a full batch did not run first in the next', async () => {
  const { queue, commitBatch, listBatches } = createQueue(2);
  commitBatch.mockResolvedValueOnce({
    results: [RESULT],
    hasDueActivations: false,
  });

  await queue.submitCommands(createCommands(['a', 'b', 'c']));

  expect(listBatches()).toEqual([
    ['a', 'b'],
    ['b', 'c'],
  ]);
});

it('refuses the commands of a failed transaction as server_busy', async () => {
  const { queue, commitBatch } = createQueue();
  commitBatch.mockRejectedValueOnce(new Error('ABORTED'));

  await expect(
    queue.submitCommands(createCommands(['a'])),
  ).rejects.toMatchObject({ code: 'server_busy' });
});

it('continues after a failed transaction', async () => {
  const { queue, commitBatch } = createQueue();
  commitBatch.mockRejectedValueOnce(new Error('ABORTED'));
  await Promise.allSettled([queue.submitCommands(createCommands(['a']))]);

  await expect(queue.submitCommands(createCommands(['b']))).resolves.toEqual([
    RESULT,
  ]);
});

it('refuses a call while 2,000 commands wait', async () => {
  const { queue } = createQueue(2000);
  const firstCall = queue.submitCommands(createCommands(Array(2000).fill('a')));

  await expect(
    queue.submitCommands(createCommands(['b'])),
  ).rejects.toMatchObject({ code: 'server_busy' });
  await firstCall;
});
