import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildMp4 } from '@lanyard/dev/testing/media/buildMp4';
import { createHandlerMediaStore, toBlob } from '@lanyard/dev/testing/media/createHandlerMediaStore';
import {
  describeMediaStoreContract,
  type MediaStoreSubject,
} from '@lanyard/dev/testing/media/describeMediaStoreContract';
import { startSeaweedFs } from '@lanyard/dev/testing/media/startSeaweedFs';
import { createMediaUpload } from '@lanyard/domain/api/media';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

const backend = await useTestBackend();

async function createSubject(): Promise<MediaStoreSubject & { adminId: string }> {
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  return {
    store: createHandlerMediaStore(backend, adminId),
    orgId,
    adminId,
    readUrl: async (url) => (await fetch(url)).arrayBuffer(),
    async makeUnreachable() {
      // Returns from SeaweedFS to the local store, which can be told to fail.
      backend.setSettings();
      await backend.setFault('objectStore', 'fail');
    },
  };
}

describeMediaStoreContract('the local store', createSubject);

const { SEAWEEDFS_BINARY } = process.env;
if (SEAWEEDFS_BINARY) {
  describe('SeaweedFS', () => {
    let server: Awaited<ReturnType<typeof startSeaweedFs>>;
    beforeAll(async () => {
      server = await startSeaweedFs(SEAWEEDFS_BINARY);
    });
    beforeEach(() => backend.setSettings({ OBJECT_STORE_BUCKET_URL: server.bucketUrl }));
    afterAll(() => server.stop());

    describeMediaStoreContract('SeaweedFS', createSubject);

    it('refuses a download without the signature', async () => {
      const { store, orgId } = await createSubject();
      await store.put(`${orgId}/video`, toBlob(buildMp4(['avc1'])), 'video/mp4');

      expect((await fetch(`${server.bucketUrl}/${orgId}/video`)).status).toBe(403);
    });

    it('refuses an upload URL that is pointed at the final key', async () => {
      const { orgId, adminId } = await createSubject();
      const { uploadUrl } = await backend.callAs(adminId, createMediaUpload, {
        key: `${orgId}/video`,
        mime: 'video/mp4',
        sizeBytes: 1,
      });

      expect((await fetch(uploadUrl!.replace('/staging/', '/'), { method: 'PUT', body: 'x' })).status).toBe(
        403,
      );
    });
  });
}
