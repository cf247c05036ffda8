import { type AxiosAdapter, create as createAxios } from "axios";

import { getApiErrorCode } from "./errors";
import { KumquatApi } from "./generated";
import { createClient } from "./generated/client";

const REQUEST_TIMEOUT_MS = 15_000;

export type ServerConnection = {
  apiUrl: string;
  /** Carries the HTTP requests; by default, the one that axios selects. */
  httpAdapter?: AxiosAdapter;
  WebSocket: typeof WebSocket;
};

type Credentials = { token: string; onUnauthorized: () => void };

export function createApi(server: ServerConnection, credentials?: Credentials): KumquatApi {
  const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS, adapter: server.httpAdapter });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (getApiErrorCode(error) === "unauthorized") {
      credentials?.onUnauthorized();
    }
    throw error;
  });

  const client = createClient({
    axios: httpClient,
    baseURL: server.apiUrl,
    auth: credentials?.token,
    throwOnError: true,
  });
  return new KumquatApi({ client });
}
