import type { ServerConnection } from "./create-api";
import type { ClientMessage, ServerEvent } from "./generated";
import { getRetryDelay } from "./get-retry-delay";

type Listener = (event: ServerEvent) => void;

/** The authenticated `/events` WebSocket. Reconnects until `disconnect` is called. */
export class EventSocket {
  private socket: WebSocket | undefined;
  private isAuthenticated = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<Listener>();

  constructor(
    private readonly server: ServerConnection,
    private readonly token: string,
  ) {}

  connect(): void {
    const socket = new this.server.WebSocket(`${this.server.apiUrl.replace(/^http/, "ws")}/events`);
    // The token travels in a message, because addresses end up in proxy logs.
    socket.onopen = () => this.sendMessage({ type: "authenticate", token: this.token });
    socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as ServerEvent);
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.isAuthenticated = false;
    if (this.socket) {
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  /** Returns a function that removes `listener`. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `onStatusChange` when the entry's generation ends. Returns a function that stops watching. */
  watchEntry(entryId: string, onStatusChange: () => void): () => void {
    if (this.isAuthenticated) {
      this.sendMessage({ type: "watchEntry", entryId });
    }
    return this.subscribe((event) => {
      if (event.type === "authenticated") {
        this.sendMessage({ type: "watchEntry", entryId });
      } else if (event.type === "entryStatus" && event.entryId === entryId) {
        onStatusChange();
      }
    });
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === "authenticated") {
      this.isAuthenticated = true;
      this.failureCount = 0;
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private scheduleReconnect(): void {
    this.isAuthenticated = false;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
  }
}
