import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "tiba-prebuild-"));

function runExpo(commandArguments, variables = {}) {
  return execFileSync(
    process.execPath,
    [path.resolve("node_modules/expo/bin/cli"), ...commandArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: "1", ...variables },
      stdio: "pipe",
    },
  );
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listManifestNames(tagName, { isRemoved }) {
  return readProjectFile("android/app/src/main/AndroidManifest.xml")
    .match(new RegExp(`<(${tagName}) [^>]+>`, "g"))
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1]);
}

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(path.join("apps/mobile", name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo(["prebuild", "--no-install"]);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it("requests the camera as the only runtime permission on Android", () => {
  expect(listManifestNames("uses-permission", { isRemoved: false })).toEqual([
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
});

it("turns Android backups off", () => {
  expect(readProjectFile("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:allowBackup="false"',
  );
});

it("removes the upload components of ML Kit", () => {
  expect(listManifestNames("service|receiver", { isRemoved: true })).toEqual([
    "TransportBackendDiscovery",
    "JobInfoSchedulerService",
    "AlarmManagerSchedulerBroadcastReceiver",
  ]);
});

it("describes the camera as the only permission on iOS", () => {
  expect(readProjectFile("ios/Tiba/Info.plist").match(/\w+UsageDescription/g)).toEqual([
    "NSCameraUsageDescription",
  ]);
});

it("excludes stored records from iOS backups", () => {
  expect(readProjectFile("ios/Tiba/Info.plist")).toMatch(/ExcludeFromBackup<\/key>\s*<true/);
});

it.each([
  ["en", "uses the camera"],
  ["id", "memakai kamera"],
])("has the camera description in language %s", (language, expectedText) => {
  expect(readProjectFile(`ios/Tiba/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
    expectedText,
  );
});

it("refuses a release build with an http API address", () => {
  const variables = { TIBA_BUILD_TYPE: "release", EXPO_PUBLIC_API_URL: "http://127.0.0.1:3000" };

  expect(() => runExpo(["config"], variables)).toThrow("needs an https API address");
});
