import { FakeStorage } from '@lanyard/dev/testing/app/FakeStorage';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';

import { buildProgress } from '../testing/syncFixture';
import { ProgressLibrary } from './ProgressLibrary';

it('keeps the identity of startedModules from one step to the next', async () => {
  const version = buildModuleVersion();
  const library = new ProgressLibrary(new FakeStorage(), 'users/user1/');
  await library.save(buildProgress(version, { stepIndex: 1 }));
  const { startedModules } = library.store.getState();

  await library.save(buildProgress(version, { stepIndex: 2 }));

  expect(library.store.getState().startedModules).toBe(startedModules);
});
