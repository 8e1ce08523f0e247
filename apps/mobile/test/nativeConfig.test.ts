import { execFileSync } from "node:child_process";
import path from "node:path";

/** The Info.plist, entitlements and Android manifest that `expo prebuild` would write. */
function introspectNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: path.dirname(__dirname), env: { ...process.env, EXPO_OFFLINE: "1" }, encoding: "utf8" },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectNativeConfig();

describe("iOS", () => {
  test("adopts the scene life cycle, which Xcode 27 requires", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  test("needs no entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("declares the background mode that polling needs", () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
  });

  test("allows http only on the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("declares no use of the microphone", () => {
    expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  test("requests no access to storage, the photo library or the microphone", () => {
    const permissions = manifest["uses-permission"]
      .filter((element) => element.$["tools:node"] !== "remove")
      .map((element) => element.$["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual(["CAMERA", "INTERNET", "SCHEDULE_EXACT_ALARM", "VIBRATE"]);
  });

  test("does not allow http", () => {
    expect(applicationAttributes).not.toHaveProperty("android:usesCleartextTraffic");
  });

  test("excludes the stored token from backups", () => {
    expect(applicationAttributes["android:allowBackup"]).toBe("false");
  });
});

test("the pager is 8.0.4 or later, which does not shrink for the iPhone's keyboard", () => {
  const { version } = require("react-native-pager-view/package.json");

  expect(version.localeCompare("8.0.4", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});
