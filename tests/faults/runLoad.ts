import { createSeededRandom } from '../../dev/random/createSeededRandom';
import { setUpDeposits } from '../../dev/transfers/setUpDeposits';
import type { FaultContext } from './faultContext';
import { FaultTrader, INITIAL_BALANCES } from './FaultTrader';
import type { RestartableServer } from './startRestartableServer';

interface LoadPlan {
  seed: string;
  traderCount: number;
  commandsPerCall: number;
  minCommandCount: number;
  killCount: number;
}

/** What a trader does before its orders, in consecutive rounds. */
const ACTION_CYCLE = [
  'depositKrw',
  'switchFeePlan',
  'withdrawCoins',
  'switchFeePlan',
  'depositCoins',
  'switchFeePlan',
  'withdrawKrw',
  'switchFeePlan',
] as const;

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
  await Promise.all(
    traders.map(async (trader, traderIndex) => {
      const action =
        ACTION_CYCLE[(roundIndex + traderIndex) % ACTION_CYCLE.length];
      if (action) {
        await trader[action]();
      }
      await trader.sendOrderCommands(commandsPerCall);
    }),
  );
  return traders.length * (commandsPerCall + 1);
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
