import { expect, it } from 'vitest';

import { useFunctionsEmulator } from './useFunctionsEmulator';

const { webUrl } = await useFunctionsEmulator();

it('serves the privacy notice', async () => {
  const response = await fetch(`${webUrl}/privacy`);
  expect(response.status).toBe(200);
});
