// @ts-check
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";

/**
 * @param {string} className
 * @returns {{ $: { "android:name": string, "tools:node": "remove" } }}
 */
function buildRemovalRule(className) {
  return { $: { "android:name": `${TRANSPORT_PACKAGE}.${className}`, "tools:node": "remove" } };
}

/**
 * Removes the components with which ML Kit, the barcode reader of expo-camera, uploads usage metrics.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.service = [
      ...(application.service ?? []),
      buildRemovalRule("backends.TransportBackendDiscovery"),
      buildRemovalRule("scheduling.jobscheduling.JobInfoSchedulerService"),
    ];
    application.receiver = [
      ...(application.receiver ?? []),
      buildRemovalRule("scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"),
    ];
    return config;
  });
