import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import type { ServerDependencies } from '../functions/src/core/dependencies';
import { configureFirestore } from '../functions/src/core/firestore';

type ProjectServices = Pick<ServerDependencies, 'auth' | 'firestore'>;

const projectSchema = z.object({ project: z.string().min(1) });

function parseOptions<Options>(
  schema: z.ZodType<Options>,
  values: object,
): Options {
  const { data, error } = schema.safeParse(values);
  if (error) {
    const names = error.issues.map(({ path }) => `--${path.join('.')}`);
    throw new Error(`Missing or invalid option: ${names.join(', ')}`);
  }
  return data;
}

/**
 * Runs a command on the Firebase project named by `--project`, with Application
 * Default Credentials. Each key of `optionSchemas` is a further option. Prints
 * the text that `runCommand` returns, or the error's message.
 */
export async function runProjectScript<Shape extends z.ZodRawShape>(
  optionSchemas: Shape,
  runCommand: (
    options: z.output<z.ZodObject<Shape>>,
    services: ProjectServices,
  ) => Promise<string>,
): Promise<void> {
  try {
    const optionNames = ['project', ...Object.keys(optionSchemas)];
    const { values } = parseArgs({
      options: Object.fromEntries(
        optionNames.map(name => [name, { type: 'string' }]),
      ),
    });
    const { project } = parseOptions(projectSchema, values);
    const options = parseOptions(z.object(optionSchemas), values);

    const app = initializeApp({ projectId: project });
    const firestore = configureFirestore(getFirestore(app));
    console.log(await runCommand(options, { auth: getAuth(app), firestore }));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
