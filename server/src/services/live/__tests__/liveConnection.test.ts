import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { SessionUser } from '../../../core/context';
import { COALESCING_WINDOW_MS, LiveConnection, type LiveSocket } from '../liveConnection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createConnection() {
  const methods = { send: vi.fn(), ping: vi.fn(), terminate: vi.fn() };
  const socket = Object.assign(new EventEmitter(), methods);

  return {
    socket,
    connection: new LiveConnection(socket as unknown as LiveSocket, {} as SessionUser),
  };
}

test('the first change is sent at once', () => {
  const { socket, connection } = createConnection();

  connection.reportChange();

  expect(socket.send).toHaveBeenCalledExactlyOnceWith('{"type":"changed"}');
});

test.each([
  [1, 1],
  [50, 2],
])('a burst of %i changes sends %i messages', (changeCount, expectedMessageCount) => {
  const { socket, connection } = createConnection();

  for (let index = 0; index < changeCount; index += 1) connection.reportChange();
  vi.advanceTimersByTime(10 * COALESCING_WINDOW_MS);

  expect(socket.send).toHaveBeenCalledTimes(expectedMessageCount);
});

test('a socket that answers the ping gets the next heartbeat', () => {
  const { socket, connection } = createConnection();
  connection.sendHeartbeat();

  socket.emit('pong');
  connection.sendHeartbeat();

  expect(socket.send).toHaveBeenNthCalledWith(2, '{"type":"heartbeat"}');
});

test('a socket that misses a ping is terminated', () => {
  const { socket, connection } = createConnection();

  connection.sendHeartbeat();
  connection.sendHeartbeat();

  expect(socket.terminate).toHaveBeenCalledOnce();
});
