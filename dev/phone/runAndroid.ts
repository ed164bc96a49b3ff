import { execFileSync, spawnSync } from 'node:child_process';
import { FORWARDED_PORTS } from './forwardedPorts';

const deviceState = spawnSync('adb', ['get-state'], { encoding: 'utf8' });
if (deviceState.status !== 0) {
  console.error(
    deviceState.error
      ? '"adb" is not on PATH: install the Android SDK Platform-Tools.'
      : `Connect one emulator or phone, or set ANDROID_SERIAL (adb: ${deviceState.stderr.trim()}).`,
  );
  process.exit(1);
}

for (const port of FORWARDED_PORTS) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}

const { status } = spawnSync(
  'react-native',
  ['run-android', '--no-packager', '--active-arch-only'],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
