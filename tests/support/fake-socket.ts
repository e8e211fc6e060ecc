/** Stands in for the global WebSocket. It never opens; a test delivers events by hand. */
export class FakeSocket {
  static current: FakeSocket;
  onmessage = null;

  constructor() {
    FakeSocket.current = this;
  }

  close() {}

  deliverEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}
