import type { LiveEvent, LiveGreeting } from "./generated";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveSocketOptions {
  apiUrl: string;
  getToken: () => Promise<string>;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
}

/** The `/live` WebSocket. It reconnects with backoff until `disconnect` is called. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveSocketOptions) {}

  /** Replaces any current socket, which a network change can leave open but dead. */
  connect(): void {
    this.disconnect();
    const { apiUrl, getToken, onEvent, onUnauthorized } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/live`);
    this.socket = socket;
    socket.onopen = (): void => {
      getToken()
        .then((token) => socket.send(JSON.stringify({ token } satisfies LiveGreeting)))
        .catch(() => socket.close());
    };
    socket.onmessage = ({ data }): void => {
      this.failureCount = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }): void => {
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      this.scheduleReconnect();
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onclose = this.socket.onmessage = null;
    this.socket.close();
    this.socket = null;
  }

  private scheduleReconnect(): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads a whole crew's reconnects after a server restart.
    this.timer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random()));
  }
}
