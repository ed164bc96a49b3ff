import { spawnSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { callableDefinitions } from '../../domain/contract';
import functionsPackage from '../../functions/package.json';
import {
  creationTriggers,
  httpEndpoints,
  schedules,
} from '../../functions/src/areas';
import { buildFunctions } from '../../scripts/build/buildFunctions';
import { SAMPLE_SERVER_PARAMETERS } from '../support/sampleServerParameters';

interface DeployManifest {
  params: { name: string }[];
  endpoints: Record<string, object>;
}

let packageDirectory: string;

/** Links the declared dependencies, so that any other import fails. */
async function linkDependencies() {
  for (const name of Object.keys(functionsPackage.dependencies)) {
    const linkPath = path.join(packageDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.resolve('node_modules', name), linkPath);
  }
}

function runNode(modulePath: string, variables: object) {
  return spawnSync(process.execPath, [modulePath], {
    cwd: packageDirectory,
    encoding: 'utf8',
    env: {
      GCLOUD_PROJECT: 'demo-naru',
      METADATA_SERVER_DETECTION: 'none',
      ...variables,
    },
  });
}

beforeAll(async () => {
  packageDirectory = await mkdtemp(path.join(tmpdir(), 'naru-functions-'));
  await cp('functions', packageDirectory, { recursive: true });
  await buildFunctions(packageDirectory);
  await linkDependencies();
});

afterAll(() => rm(packageDirectory, { recursive: true }));

it('has a lockfile that npm ci accepts', () => {
  const { status } = spawnSync('npm', ['ci', '--dry-run', '--offline'], {
    cwd: packageDirectory,
  });

  expect(status).toBe(0);
});

it('has a lockfile that names no registry', async () => {
  const lockfilePath = path.join(packageDirectory, 'package-lock.json');

  expect(await readFile(lockfilePath, 'utf8')).not.toContain('"resolved"');
});

describe('the manifest that a deploy reads, before any setting exists', () => {
  let manifest: DeployManifest;

  beforeAll(async () => {
    const manifestPath = path.join(packageDirectory, 'manifest.json');
    const { status, stderr } = runNode(
      path.resolve('node_modules/.bin/firebase-functions'),
      {
        FUNCTIONS_CONTROL_API: 'true',
        FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
      },
    );
    if (status !== 0) {
      throw new Error(`The bundle did not load: stderr=${stderr}`);
    }
    manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  });

  it('lists every callable, endpoint, schedule and trigger', () => {
    const expectedNames = [
      callableDefinitions,
      httpEndpoints,
      schedules,
      creationTriggers,
    ].flatMap(Object.keys);

    expect(Object.keys(manifest.endpoints).sort()).toEqual(
      expectedNames.sort(),
    );
  });

  it('declares every parameter and secret', () => {
    expect(manifest.params.map(({ name }) => name)).toEqual(
      Object.keys(SAMPLE_SERVER_PARAMETERS),
    );
  });

  it('gives every function the Seoul region and the secrets', () => {
    for (const endpoint of Object.values(manifest.endpoints)) {
      expect(endpoint).toMatchObject({
        region: ['asia-northeast3'],
        secretEnvironmentVariables: [
          { key: 'MFA_ENCRYPTION_KEY' },
          { key: 'TRANSFER_EVENT_SECRET' },
          { key: 'SMTP_URL' },
        ],
      });
    }
  });
});

describe('a deployed instance', () => {
  const startInstance = (parameters: object) =>
    runNode('.', { FUNCTION_TARGET: 'mfaVerify', ...parameters });

  it('starts with every setting', () => {
    expect(startInstance(SAMPLE_SERVER_PARAMETERS).status).toBe(0);
  });

  it.each(['SMTP_URL', 'MIN_BATCH_INTERVAL_MS'])(
    'fails at start without %s, and names it',
    name => {
      const parameters = { ...SAMPLE_SERVER_PARAMETERS, [name]: undefined };

      expect(startInstance(parameters)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(`${name} is not set`),
      });
    },
  );
});
