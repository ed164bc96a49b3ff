import { createDevDependencies } from '../../dev/server/createDevDependencies';
import { getFunctionsEmulatorUrl } from '../../dev/environment/processEnvironment';
import { resetEmulatorData } from './resetEmulatorData';
import { TestExchange } from './TestExchange';

/** Returns the exchange that the app talks to, emptied before each test. */
export function setUpEmulatorExchange(): TestExchange {
  const dependencies = createDevDependencies();
  beforeEach(() => resetEmulatorData(dependencies));
  afterAll(() => dependencies.firestore.terminate());
  return new TestExchange(dependencies, getFunctionsEmulatorUrl());
}
