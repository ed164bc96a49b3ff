import { isIPv4 } from 'node:net';

/** The two ends of the network that a tethered iPhone shares over its cable. */
interface UsbLink {
  computerAddress: string;
  phoneAddress: string;
}

/** Reads the output of `networksetup -getinfo`. Undefined if the link is down. */
export function parseUsbLink(serviceInfo: string): UsbLink | undefined {
  const computerAddress = /^IP address: (.+)$/m.exec(serviceInfo)?.[1] ?? '';
  const phoneAddress = /^Router: (.+)$/m.exec(serviceInfo)?.[1] ?? '';
  return isIPv4(computerAddress) && isIPv4(phoneAddress)
    ? { computerAddress, phoneAddress }
    : undefined;
}
