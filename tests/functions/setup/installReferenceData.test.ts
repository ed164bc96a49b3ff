import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { clearFirestore } from '../../support/clearFirestore';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

const runScript = (...options: string[]) =>
  promisify(execFile)('tsx', ['scripts/installReferenceData.ts', ...options]);

const installInProject = () =>
  runScript(
    `--project=${exchange.projectId}`,
    '--support-email=support@example.com',
  );

it('gives an empty project its markets and support address', async () => {
  await clearFirestore(exchange.projectId);

  await installInProject();

  expect(await exchange.readDocuments('markets')).toHaveLength(12);
  expect(await exchange.readDocuments('supportContacts')).toMatchObject([
    { email: 'support@example.com' },
  ]);
});

it('keeps a value that staff changed', async () => {
  await exchange.updateDocument('markets', 'btc_krw', { status: 'halted' });

  await installInProject();

  expect(await exchange.readDocument('markets', 'btc_krw')).toMatchObject({
    status: 'halted',
  });
});

it('fails and names a missing option', async () => {
  await expect(
    runScript(`--project=${exchange.projectId}`),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      'Missing or invalid option: --support-email',
    ),
  });
});
