import * as SecureStore from "expo-secure-store";

import { secureTokenStore } from "./secure-token-store";

jest.mock("expo-secure-store");

it("writes the token under a key that SecureStore accepts", async () => {
  await secureTokenStore.setToken("token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token");
});

it.each([
  ["getToken", "getItemAsync"],
  ["deleteToken", "deleteItemAsync"],
])("%s passes the same key to %s", async (method, libraryFunction) => {
  await secureTokenStore[method]();

  expect(SecureStore[libraryFunction]).toHaveBeenCalledWith("session-token");
});
