import NetInfo from "@react-native-community/netinfo";

import { nativeNetworkMonitor } from "./native-network-monitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("turns off NetInfo's requests to a third party", () => {
  nativeNetworkMonitor.subscribe(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected=%s as online=%s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  nativeNetworkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
