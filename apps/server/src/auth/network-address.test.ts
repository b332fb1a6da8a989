import { expect, test } from 'vitest';
import { getNetworkAddress } from './network-address';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:DB8::1', '2001:db8::/64'],
  ['unknown', 'unknown'],
])('the network address of %s is %s', (ipAddress, expectedAddress) => {
  expect(getNetworkAddress(ipAddress)).toBe(expectedAddress);
});
