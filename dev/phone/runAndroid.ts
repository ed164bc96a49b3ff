import { execFileSync, spawnSync } from 'node:child_process';
import { getDevPorts } from '../environment/ports';

const FORWARDED_SERVERS = [
  'auth',
  'firestore',
  'functions',
  'control',
  'metro',
] as const;

const deviceState = spawnSync('adb', ['get-state'], { encoding: 'utf8' });
if (deviceState.status !== 0) {
  console.error(
    deviceState.error
      ? '"adb" is not on PATH: install the Android SDK Platform-Tools.'
      : `Connect one emulator or phone, or set ANDROID_SERIAL (adb: ${deviceState.stderr.trim()}).`,
  );
  process.exit(1);
}

// The dev entry connects to the default ports of the device's own loopback.
for (const server of FORWARDED_SERVERS) {
  const address = `tcp:${getDevPorts()[server]}`;
  execFileSync('adb', ['reverse', address, address]);
}

const { status } = spawnSync(
  'react-native',
  ['run-android', '--no-packager', '--active-arch-only'],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
