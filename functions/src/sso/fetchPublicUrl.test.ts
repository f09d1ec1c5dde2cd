import { expect, it } from 'vitest';
import { fetchPublicUrl, isPublicAddress } from './fetchPublicUrl';

it.each([
  '127.0.0.1',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '::1',
  'fd00::1',
  '::ffff:10.0.0.1',
])('classifies %s as not public', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

it('classifies a global unicast address as public', () => {
  expect(isPublicAddress('13.54.0.1')).toBe(true);
});

it('refuses http', async () => {
  await expect(fetchPublicUrl('http://localhost/')).rejects.toThrow('protocol "http:" is not https');
});

it.each(['https://127.0.0.1/', 'https://[::1]/'])('refuses the IP address in %s', async (url) => {
  await expect(fetchPublicUrl(url)).rejects.toThrow('is not a name');
});

it('refuses a name that resolves to the loopback address', async () => {
  await expect(fetchPublicUrl('https://localhost/')).rejects.toMatchObject({
    cause: { message: 'hostname "localhost" is not public' },
  });
});
