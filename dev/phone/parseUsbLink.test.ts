import { parseUsbLink } from './parseUsbLink';

it('returns the router address as the phone address', () => {
  const serviceInfo = `DHCP Configuration
IP address: 192.0.2.2
Subnet mask: 255.255.255.240
Router: 192.0.2.1
IPv6 IP address: none
IPv6 Router: none`;

  expect(parseUsbLink(serviceInfo)).toEqual({
    computerAddress: '192.0.2.2',
    phoneAddress: '192.0.2.1',
  });
});

it.each([
  ['no address', 'DHCP Configuration\nIPv6 IP address: none'],
  ['no router', 'IP address: 192.0.2.2\nRouter: (null)'],
  ['no such service', 'iPhone USB is not a recognized network service.'],
])('finds no link with %s', (_, serviceInfo) => {
  expect(parseUsbLink(serviceInfo)).toBeUndefined();
});
