const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

const { ensureToolsAvailable, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const STORAGE_CAP = "AsyncStorage_db_size_in_MB";
const USAGE_UPLOADER =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";
const PLAY_SERVICES_SCANNER = "com.google.mlkit.vision.DEPENDENCIES";

/** AsyncStorage stops at 6 MB on Android, which one large station's lists and scans exceed. */
const withRoomForScans = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_CAP);
    mod.modResults = [...others, { type: "property", key: STORAGE_CAP, value: "512" }];
    return mod;
  });

/** The barcode library reports its use to Google, and has no switch for that. */
const withoutUsageReports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    for (const [tag, name] of [
      ["service", USAGE_UPLOADER],
      ["meta-data", PLAY_SERVICES_SCANNER],
    ]) {
      const others = (application[tag] ?? []).filter(({ $ }) => $["android:name"] !== name);
      application[tag] = [...others, { $: { "android:name": name, "tools:node": "remove" } }];
    }
    return mod;
  });

/** Without "navigation", some phones restart the app when a Bluetooth scanner connects. */
const withBluetoothScanners = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = getMainActivityOrThrow(mod.modResults);
    const handled = new Set(activity["android:configChanges"].split("|"));
    activity["android:configChanges"] = [...handled.add("navigation")].join("|");
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withRoomForScans, withoutUsageReports, withBluetoothScanners]);
