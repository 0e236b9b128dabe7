import { getClientNetwork } from './getClientNetwork';

it('uses the last X-Forwarded-For entry', () => {
  expect(getClientNetwork('192.0.2.1, 192.0.2.2,203.0.113.7')).toBe(
    '203.0.113.7',
  );
});

it('treats an IPv4-mapped IPv6 address as IPv4', () => {
  expect(getClientNetwork('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

it('gives the addresses of one IPv6 /64 the same key', () => {
  expect(getClientNetwork('2001:db8:0:1::1')).toBe(
    getClientNetwork('2001:0DB8:0000:0001:ffff::2'),
  );
});

it('gives adjacent IPv6 /64 networks different keys', () => {
  expect(getClientNetwork('2001:db8:0:1::1')).not.toBe(
    getClientNetwork('2001:db8:0:2::1'),
  );
});

it.each([undefined, '', 'unknown'])(
  'returns null for the header %p',
  header => {
    expect(getClientNetwork(header)).toBeNull();
  },
);
