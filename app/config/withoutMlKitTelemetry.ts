import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const RUNTIME_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemovalNode(className: string) {
  return { $: { 'android:name': `${RUNTIME_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/** expo-camera scans with ML Kit, which reports usage to Google through these components. */
export const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const isRetained = (node: { $: { 'android:name': string } }) =>
      !node.$['android:name'].startsWith(RUNTIME_PACKAGE);

    application.service = [
      ...(application.service ?? []).filter(isRetained),
      createRemovalNode('backends.TransportBackendDiscovery'),
      createRemovalNode('scheduling.jobscheduling.JobInfoSchedulerService'),
    ];
    application.receiver = [
      ...(application.receiver ?? []).filter(isRetained),
      createRemovalNode('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ];
    return modConfig;
  });
