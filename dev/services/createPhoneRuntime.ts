import { createEncryptedPersistence } from '@lanyard/app/src/services/auth/createEncryptedPersistence';
import { createDeviceServices } from '@lanyard/app/src/services/createDeviceServices';
import { uploadFileBlob } from '@lanyard/app/src/services/media/uploadFileBlob';

import type { DevRuntime } from './DevRuntime';

export function createPhoneRuntime(): DevRuntime {
  const deviceServices = createDeviceServices();
  return {
    deviceServices,
    authPersistence: createEncryptedPersistence(deviceServices.storage),
    upload: uploadFileBlob,
  };
}
