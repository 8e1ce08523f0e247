import type { PermissionStatus } from "../../src/platform/types";

type PermissionName = "camera" | "push";

// To deny a permission: localStorage.setItem("fakePermission.camera", "denied").
function getStorageKey(name: PermissionName): string {
  return `fakePermission.${name}`;
}

export function getFakePermission(name: PermissionName): PermissionStatus {
  const status = localStorage.getItem(getStorageKey(name));
  return status === "granted" || status === "denied" ? status : "undetermined";
}

export function requestFakePermission(name: PermissionName): PermissionStatus {
  if (getFakePermission(name) === "denied") return "denied";
  localStorage.setItem(getStorageKey(name), "granted");
  return "granted";
}
