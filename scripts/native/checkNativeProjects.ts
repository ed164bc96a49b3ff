import type { Config } from '@react-native-community/cli-types';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

const ANDROID_ONLY_LIBRARIES = ['react-native-vision-camera-barcode-scanner'];
const CODEGEN_DIRECTORY = 'build/codegen';

function checkAutolinking(): void {
  const config: Config = JSON.parse(
    execFileSync('react-native', ['config'], { encoding: 'utf8' }),
  );
  if (!config.project.android || !config.project.ios?.xcodeProject) {
    throw new Error('react-native config must find both native projects');
  }
  for (const { name, platforms } of Object.values(config.dependencies)) {
    const isLinkedOnAndroid = Boolean(platforms.android);
    const isLinkedOnIos = Boolean(platforms.ios);
    const isExpectedOnIos = !ANDROID_ONLY_LIBRARIES.includes(name);
    const summary = `${name}: android=${isLinkedOnAndroid}, ios=${isLinkedOnIos}`;
    if (!isLinkedOnAndroid || isLinkedOnIos !== isExpectedOnIos) {
      throw new Error(`Unexpected autolinking of ${summary}`);
    }
    console.log(summary);
  }
}

function runCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  for (const platform of ['android', 'ios']) {
    execFileSync(
      'react-native',
      [
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${CODEGEN_DIRECTORY}/${platform}`,
      ],
      { stdio: ['ignore', 'ignore', 'inherit'] },
    );
    console.log(`Generated ${CODEGEN_DIRECTORY}/${platform}`);
  }
}

checkAutolinking();
runCodegen();
