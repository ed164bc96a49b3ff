import { createSeededRandom } from '../../dev/random/createSeededRandom';
import { setUpDeposits } from '../../dev/transfers/setUpDeposits';
import {
  FaultTrader,
  INITIAL_BALANCES,
  type FaultContext,
} from './FaultTrader';
import type { RestartableServer } from './startRestartableServer';

interface LoadPlan {
  seed: string;
  traderCount: number;
  commandsPerCall: number;
  minCommandCount: number;
  killCount: number;
}

const TRANSFER_ACTIONS = ['depositWon', 'depositCoins', 'withdrawWon'] as const;

/** A trader makes a transfer in every fourth round. */
const ROUNDS_PER_TRANSFER = 4;

async function createTraders(context: FaultContext, plan: LoadPlan) {
  const traders: FaultTrader[] = [];
  await setUpDeposits(context.exchange.dependencies, plan.traderCount);
  while (traders.length < plan.traderCount) {
    const user = await context.exchange.createUser({
      balances: INITIAL_BALANCES,
    });
    traders.push(
      new FaultTrader(
        context,
        user,
        createSeededRandom(`${plan.seed}:${traders.length}`),
      ),
    );
  }
  return traders;
}

/** The traders act concurrently. Returns the number of commands. */
async function runRound(
  traders: FaultTrader[],
  roundIndex: number,
  { commandsPerCall }: LoadPlan,
): Promise<number> {
  let commandCount = traders.length * commandsPerCall;
  await Promise.all(
    traders.map(async (trader, traderIndex) => {
      const turn = roundIndex + traderIndex;
      const action = TRANSFER_ACTIONS[turn % TRANSFER_ACTIONS.length];
      if (action && turn % ROUNDS_PER_TRANSFER === 0) {
        await trader[action]();
        commandCount++;
      }
      // A plan can be switched once a day.
      if (roundIndex === traderIndex) {
        await trader.switchFeePlan();
        commandCount++;
      }
      await trader.sendOrderCommands(commandsPerCall);
    }),
  );
  return commandCount;
}

/** Runs rounds until the plan's commands and kills are done. */
export async function runLoad(
  context: FaultContext,
  servers: RestartableServer[],
  plan: LoadPlan,
): Promise<void> {
  const traders = await createTraders(context, plan);
  let commandCount = 0;
  let killCount = 0;
  let isKillPending = false;

  async function killNextServer() {
    isKillPending = true;
    const server = servers[Math.floor((killCount + 1) / 2) % servers.length];
    await server?.crashAndRestart(
      killCount % 2 === 0 ? 'after_commit' : 'before_commit',
    );
    killCount++;
    isKillPending = false;
  }

  for (
    let roundIndex = 0;
    commandCount < plan.minCommandCount || killCount < plan.killCount;
    roundIndex++
  ) {
    const progress = commandCount / plan.minCommandCount;
    if (
      !isKillPending &&
      killCount < plan.killCount &&
      killCount <= progress * plan.killCount
    ) {
      void killNextServer();
    }
    commandCount += await runRound(traders, roundIndex, plan);
    console.log(`commandCount=${commandCount}, killCount=${killCount}`);
  }
}
