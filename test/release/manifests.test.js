import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ROOT, runExpo } from "../../dev/server/expo.js";

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path)));
const config = JSON.parse((await runExpo(["config", "--type", "introspect", "--json"])).stdout);
const { android, ios } = config._internal.modResults;

const namesOf = (elements, removed) =>
  elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();

test("Android gets only the permissions in use, no backup, no usage reports and room for scans", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  assert.deepEqual(namesOf(manifest["uses-permission"], false), [
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
  assert.equal(application.$["android:allowBackup"], "false");
  assert.deepEqual(namesOf(application.service, false), []);
  assert.deepEqual(namesOf([...application.service, ...application["meta-data"]], true), [
    "DEPENDENCIES",
    "TransportBackendDiscovery",
  ]);
  assert.match(application.activity[0].$["android:configChanges"], /keyboard\|.*navigation/);
  assert.equal(
    android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value,
    "512",
  );
});

test("iOS asks for no more than it must, and declares what it collects", () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
    ["NSCameraUsageDescription", "NSLocalNetworkUsageDescription", "NSMicrophoneUsageDescription"],
  );
  assert.match(ios.infoPlist.NSMicrophoneUsageDescription, /never records/);
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: types } = config.ios.privacyManifests;
  assert.deepEqual([NSPrivacyTracking, types.length], [false, 4]);
  assert.ok(
    types.every(
      (type) => type.NSPrivacyCollectedDataTypeLinked && !type.NSPrivacyCollectedDataTypeTracking,
    ),
  );
});

test("every native library is asked for at the SDK's version, and installed once", () => {
  const wanted = readJson("node_modules/expo/bundledNativeModules.json");
  const installed = Object.keys(readJson("package-lock.json").packages);
  for (const [name, range] of Object.entries(readJson("package.json").dependencies)) {
    if (!wanted[name]) continue;
    assert.equal(range, wanted[name], name);
    assert.equal(installed.filter((path) => path.endsWith(`node_modules/${name}`)).length, 1, name);
  }
});
