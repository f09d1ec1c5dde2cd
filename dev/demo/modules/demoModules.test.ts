import { createVersionContent } from '@lanyard/domain/modules/createVersionContent';
import { expect, it } from 'vitest';

import { siteInductionModule } from '.';

it('has the site induction in English, Vietnamese and Arabic', async () => {
  const content = await siteInductionModule.buildContent(async () => 'org1/media1');

  expect(createVersionContent(content).languages).toEqual(['en', 'ar', 'vi']);
});
