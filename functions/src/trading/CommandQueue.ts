import { setTimeout as delay } from 'node:timers/promises';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { CommandResult } from '../../../domain/trading/commands';
import type { UserCommand } from '../../../domain/trading/matching/types';
import type { Logger, ServerSettings } from '../core/dependencies';
import type { CommittedBatch } from './commitBatch';

/** Across all markets. A full queue drains well within a client's timeout. */
const MAX_QUEUED_COMMANDS = 2000;

interface QueuedCommand {
  command: UserCommand;
  resolve(result: CommandResult): void;
  reject(error: unknown): void;
}

interface QueueDependencies {
  logger: Logger;
  settings: Pick<ServerSettings, 'maxBatchSize' | 'minBatchIntervalMs'>;
}

export type BatchCommitter = (
  marketId: string,
  commands: UserCommand[],
) => Promise<CommittedBatch>;

/** Group commit: the commands that arrive during a transaction share the next. */
export class CommandQueue {
  private readonly dependencies: QueueDependencies;
  private readonly commitBatch: BatchCommitter;
  /** A market has an entry exactly while `drainQueue` runs for it. */
  private readonly queuesByMarket = new Map<string, QueuedCommand[]>();
  private lastCommit: Promise<unknown> = Promise.resolve();

  constructor(dependencies: QueueDependencies, commitBatch: BatchCommitter) {
    this.dependencies = dependencies;
    this.commitBatch = commitBatch;
  }

  /** Resolves after the commit of the last command. */
  async submitCommands(commands: UserCommand[]): Promise<CommandResult[]> {
    const queuedCount = [...this.queuesByMarket.values()].reduce(
      (count, queue) => count + queue.length,
      0,
    );
    if (queuedCount + commands.length > MAX_QUEUED_COMMANDS) {
      throw new RefusalError('server_busy');
    }
    return Promise.all(commands.map(command => this.enqueueCommand(command)));
  }

  private enqueueCommand(command: UserCommand): Promise<CommandResult> {
    const { marketId } = command;
    return new Promise((resolve, reject) => {
      const queue = this.queuesByMarket.get(marketId) ?? [];
      queue.push({ command, resolve, reject });
      if (!this.queuesByMarket.has(marketId)) {
        this.queuesByMarket.set(marketId, queue);
        void this.drainQueue(marketId, queue);
      }
    });
  }

  private async drainQueue(marketId: string, queue: QueuedCommand[]) {
    let hasDueActivations = false;
    while (queue.length > 0 || hasDueActivations) {
      // The chain is one mutex for all markets, because they share won balances.
      const commit = this.lastCommit.then(() =>
        this.commitNextBatch(marketId, queue),
      );
      this.lastCommit = commit;
      await delay(this.dependencies.settings.minBatchIntervalMs);
      ({ hasDueActivations } = await commit);
    }
    this.queuesByMarket.delete(marketId);
  }

  /** Never rejects. */
  private async commitNextBatch(
    marketId: string,
    queue: QueuedCommand[],
  ): Promise<Pick<CommittedBatch, 'hasDueActivations'>> {
    const { logger, settings } = this.dependencies;
    const batch = queue.splice(0, settings.maxBatchSize);
    try {
      const { results, hasDueActivations } = await this.commitBatch(
        marketId,
        batch.map(({ command }) => command),
      );
      results.forEach((result, index) => batch[index]?.resolve(result));
      queue.unshift(...batch.slice(results.length));
      return { hasDueActivations };
    } catch (error) {
      logger.error(
        `Order transaction failed: marketId=${marketId}, commandCount=${batch.length}`,
        error,
      );
      // The commit may have succeeded; a retry with the same keys is safe.
      batch.forEach(({ reject }) => reject(new RefusalError('server_busy')));
      return { hasDueActivations: false };
    }
  }
}
