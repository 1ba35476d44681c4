export type Unsubscribe = () => void;

/** A hint only: a connected device may still not reach the server. */
export interface NetworkMonitor {
  getIsConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type SocketFactory = (url: string, listeners: SocketListeners) => Socket;
