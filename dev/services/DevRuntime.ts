import type { Persistence } from 'firebase/auth';

import type { DeviceServices } from '@lanyard/app/src/services/createDeviceServices';
import type { UploadBlob } from '@lanyard/app/src/services/media/UploadBlob';

/** What differs between a phone and the browser preview. */
export interface DevRuntime {
  deviceServices: DeviceServices;
  authPersistence: Persistence;
  upload: UploadBlob;
}
