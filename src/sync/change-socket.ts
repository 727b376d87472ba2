import { calculateBackoffMs } from './backoff';

const INVALID_TOKEN_CLOSE_CODE = 1008;

type ChangeSocket = { reconnect: () => void; close: () => void };

/** Calls `onChange` once connected, and whenever the account changes on the server. */
export function openChangeSocket(apiUrl: string, token: string, onChange: () => void): ChangeSocket {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  }

  function reconnect(): void {
    close();
    const nextSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/notifications`);
    nextSocket.onopen = () => nextSocket.send(JSON.stringify({ token }));
    nextSocket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    nextSocket.onclose = ({ code }) => {
      // Only the response to a sync tells whether the token was revoked or the account deleted.
      if (code === INVALID_TOKEN_CLOSE_CODE) onChange();
      failureCount += 1;
      reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
    };
    socket = nextSocket;
  }

  reconnect();
  return { reconnect, close };
}
