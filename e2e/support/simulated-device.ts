import { AxiosError, getAdapter } from "axios";

import { type Account, openAccount } from "@/src/lib/data/open-account";
import { MemoryStorage } from "@/test/memory-storage";

import { API_URL } from "./environment";

const sendRequest = getAdapter("http");

/** The app's data layer with no screens, on a network that loses and repeats requests. */
export class SimulatedDevice {
  account: Account;
  isNetworkFaulty = true;
  rejectedCount = 0;
  readonly faultCounts = { lostRequest: 0, lostReply: 0, repeatedRequest: 0 };
  private readonly storage = new MemoryStorage();

  constructor(
    private readonly credentials,
    private readonly pickRandom,
  ) {}

  /** Discards everything but the storage. */
  async restart() {
    this.account = await openAccount({
      ...this.credentials,
      services: {
        server: { apiUrl: API_URL, httpAdapter: this.carryRequest },
        storage: this.storage,
      },
      onUnauthorized() {},
      onChangesRejected: (count) => (this.rejectedCount += count),
    });
  }

  async trySynchronize() {
    try {
      await this.account.synchronizer.synchronize();
    } catch (error) {
      if (error.code !== "SIMULATED_FAULT") {
        throw error;
      }
    }
  }

  private carryRequest = async (request) => {
    const fault =
      this.isNetworkFaulty && this.pickRandom([...Object.keys(this.faultCounts), ...Array(9)]);
    if (!fault) {
      return sendRequest(request);
    }
    this.faultCounts[fault] += 1;
    if (fault !== "lostRequest") {
      await sendRequest(request);
    }
    if (fault !== "repeatedRequest") {
      throw new AxiosError(fault, "SIMULATED_FAULT");
    }
    return sendRequest(request);
  };
}
