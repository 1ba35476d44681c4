import type { SocketListeners } from '@/device/connectivity';

import { createLiveSocket } from '../liveSocket';

async function connectSocket() {
  const sockets: (SocketListeners & { url: string; send: jest.Mock })[] = [];
  const client = {
    signal: new AbortController().signal,
    getAccessToken: async () => 'token',
    replaceAccessToken: jest.fn(async () => 'next token'),
  };

  function openSocket(url: string, listeners: SocketListeners) {
    const socket = { ...listeners, url, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  }

  const adapters = { apiUrl: 'https://prepline.example', openSocket };
  createLiveSocket({ adapters, client, onChanged: jest.fn() }).connect();
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, client };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is the first message of a secure socket', async () => {
  const { sockets } = await connectSocket();

  sockets[0]!.onOpen();

  expect(sockets[0]!.url).toBe('wss://prepline.example/live');
  expect(sockets[0]!.send.mock.calls).toEqual([['token']]);
});

test('a socket that misses two heartbeats is replaced', async () => {
  const { sockets } = await connectSocket();
  sockets[0]!.onMessage('{"type":"ready"}');

  await jest.advanceTimersByTimeAsync(57_000);

  expect(sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket', async () => {
  const { sockets } = await connectSocket();
  sockets[0]!.onMessage('{"type":"ready"}');
  await jest.advanceTimersByTimeAsync(25_000);

  sockets[0]!.onMessage('{"type":"heartbeat"}');
  await jest.advanceTimersByTimeAsync(50_000);

  expect(sockets).toHaveLength(1);
});

test('a rejected token is refreshed', async () => {
  const { sockets, client } = await connectSocket();

  sockets[0]!.onClose(4401);

  expect(client.replaceAccessToken).toHaveBeenCalledWith('token');
});
