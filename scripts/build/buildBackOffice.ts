import type { Artefact } from './artefact';

export async function buildBackOffice(): Promise<Artefact> {
  // Vite is an ES module only, and scripts run as CommonJS.
  const { build } = await import('vite');
  const modulePaths: string[] = [];
  await build({
    configFile: 'backoffice/vite.config.mts',
    logLevel: 'warn',
    plugins: [
      {
        name: 'collect-module-paths',
        buildEnd() {
          modulePaths.push(...this.getModuleIds());
        },
      },
    ],
  });
  return { outputPath: 'build/backoffice', modulePaths };
}
