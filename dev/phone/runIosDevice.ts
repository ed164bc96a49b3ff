// iOS has no `adb reverse`. Its Personal Hotspot gives the cable a network of two
// hosts, so this forwards the dev servers from the Mac's address on that network.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { FORWARDED_PORTS } from './forwardedPorts';
import { parseUsbLink } from './parseUsbLink';
import { startPortForwarder } from './startPortForwarder';

const USB_NETWORK_SERVICE = 'iPhone USB';

/** Returns the link's addresses, or exits with one line that says what to do. */
function requireUsbLink() {
  const { stdout } = spawnSync(
    'networksetup',
    ['-getinfo', USB_NETWORK_SERVICE],
    { encoding: 'utf8' },
  );
  const link = parseUsbLink(stdout ?? '');
  if (!link) {
    console.error(
      `The macOS network service "${USB_NETWORK_SERVICE}" has no IPv4 address: connect the iPhone by cable and turn on its Personal Hotspot.`,
    );
    process.exit(1);
  }
  return link;
}

async function main() {
  const { computerAddress, phoneAddress } = requireUsbLink();
  for (const port of FORWARDED_PORTS) {
    await startPortForwarder({
      listenHost: computerAddress,
      listenPort: port,
      clientAddress: phoneAddress,
      targetPort: port,
    });
  }

  const build = spawn(
    'react-native',
    ['run-ios', '--no-packager', '--device'],
    {
      env: { ...process.env, NARU_METRO_HOST: computerAddress },
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(build, 'exit');
  if (exitCode !== 0) {
    process.exit(1);
  }
  console.log(
    `Forwarding the dev servers to ${phoneAddress}. Press Ctrl-C to stop.`,
  );
}

void main();
