import { z } from 'zod';
import { createZodResolver } from './createZodResolver';

const resolveForm = createZodResolver(
  z.object({ site: z.object({ name: z.string().trim().min(1, 'required').regex(/^\w/, 'invalid') }) }),
);
const OPTIONS = { fields: {}, shouldUseNativeValidation: false };

it("returns the schema's output", async () => {
  expect(await resolveForm({ site: { name: ' Depot ' } }, undefined, OPTIONS)).toEqual({
    values: { site: { name: 'Depot' } },
    errors: {},
  });
});

it("reports a field's first issue at its path", async () => {
  const { errors } = await resolveForm({ site: { name: '' } }, undefined, OPTIONS);

  expect(errors).toEqual({ site: { name: { type: 'too_small', message: 'required' } } });
});
