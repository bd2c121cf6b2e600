/** A WebSocket whose server side a test drives. */
export class ScriptedSocket {
  url: string;
  sentMessages = [];
  isClosed = false;
  onopen = null;
  onmessage = null;
  onclose = null;

  constructor(url: string) {
    this.url = url;
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }

  openWithSnapshot(nodes = [], fields = {}) {
    this.onopen?.();
    const shareRequests = { incoming: [], outgoing: [] };
    this.emitEvent({
      type: 'snapshot',
      nodes,
      scenes: [],
      shareRequests,
      notifications: [],
      ...fields,
    });
  }
}
