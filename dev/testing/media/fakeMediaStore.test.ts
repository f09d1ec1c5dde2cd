import { FakeMediaStore } from '../../services/FakeMediaStore';
import { createMemoryFiles } from '../app/createMemoryFiles';
import { FakeNetwork } from '../app/FakeNetwork';
import { describeMediaStoreContract } from './describeMediaStoreContract';

describeMediaStoreContract('the fake', async () => {
  const files = createMemoryFiles(new FakeNetwork());
  const store = new FakeMediaStore(files);
  return {
    store,
    orgId: 'org',
    async readUrl(url) {
      await files.download(url, 'download');
      return (await files.openBlob('download')).arrayBuffer();
    },
    makeUnreachable: () => void (store.isUnreachable = true),
  };
});
