import { LINK_PATHS } from '@lanyard/domain/links';
import type { Settings } from '../core/settings';

/** The verification view and the privacy notice stay in the browser. */
export function createAppleAssociation({ ios }: Settings) {
  const components = [{ '/': LINK_PATHS.signIn }, { '/': `${LINK_PATHS.join}/*` }];
  return { applinks: { details: [{ appIDs: [ios.appId], components }] } };
}

/** Android takes the paths from the app's intent filter. */
export function createAndroidAssetLinks({ android }: Settings) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.certificateFingerprints,
      },
    },
  ];
}
