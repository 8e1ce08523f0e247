import NetInfo from "@react-native-community/netinfo";

import { connectivity } from "./connectivity";

test("probes only the given server", () => {
  connectivity.subscribe("https://threadwork.test", jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://threadwork.test/health",
      useNativeReachability: false,
    }),
  );
});

test("probes a reachable server at most four times an hour", () => {
  connectivity.subscribe("https://threadwork.test", jest.fn());

  const [{ reachabilityLongTimeout }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityLongTimeout).toBeGreaterThanOrEqual(15 * 60_000);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("%j reports isOnline=%s", (state, expected) => {
  const listener = jest.fn();
  connectivity.subscribe("https://threadwork.test", listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith({ isOnline: expected });
});

test.each([
  ["cellular", "cellular"],
  ["unknown", undefined],
])("the network type %s is reported as %s", (type, expectedType) => {
  const listener = jest.fn();
  connectivity.subscribe("https://threadwork.test", listener);

  NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: true });

  expect(listener).toHaveBeenLastCalledWith({ isOnline: true, type: expectedType });
});
