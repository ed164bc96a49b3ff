import type { Artefact } from './artefact';
import { assertNoDevModules } from './assertNoDevModules';
import { buildBackOffice } from './buildBackOffice';
import { buildFunctions } from './buildFunctions';
import { buildPhoneBundle } from './buildPhoneBundle';

const BUILDERS = new Map<string, () => Artefact | Promise<Artefact>>([
  ['functions', buildFunctions],
  ['backoffice', buildBackOffice],
  ['ios', () => buildPhoneBundle('ios')],
  ['android', () => buildPhoneBundle('android')],
]);

const ALL_TARGETS = [...BUILDERS.keys()];

async function buildTargets(targets: string[]): Promise<void> {
  for (const target of targets) {
    const buildArtefact = BUILDERS.get(target);
    if (!buildArtefact) {
      throw new Error(
        `target must be one of ${ALL_TARGETS.join(', ')}: target=${target}`,
      );
    }
    console.log(`Building ${target}…`);
    const { outputPath, modulePaths } = await buildArtefact();
    assertNoDevModules(outputPath, modulePaths);
    console.log(`  ${outputPath}: ${modulePaths.length} modules`);
  }
}

const requestedTargets = process.argv.slice(2);

buildTargets(
  requestedTargets.length > 0 ? requestedTargets : ALL_TARGETS,
).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
