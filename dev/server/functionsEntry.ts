import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './createDevDependencies';

const { httpsFunctions, triggeredFunctions } = createFunctions(
  createDevDependencies,
);

// The emulator never fires `onSchedule`; startSchedules runs those handlers.
module.exports = { ...httpsFunctions, ...triggeredFunctions };
