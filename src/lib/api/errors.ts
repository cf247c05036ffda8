import { isAxiosError } from "axios";
import * as v from "valibot";

import type { ErrorCode } from "./generated";
import { vErrorResponse } from "./generated/valibot.gen";

/** Returns the API's error code, or undefined if `error` is not an error reply of the API itself. */
export function getApiErrorCode(error: unknown): ErrorCode | undefined {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return v.is(vErrorResponse, body) ? body.code : undefined;
}

/** Returns whether the request failed or timed out without any reply. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}
