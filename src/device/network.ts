export type ConnectionState = { isConnected: boolean; isWifi: boolean };

export type Network = {
  getState(): Promise<ConnectionState>;
  /** Calls `listener` when the state may have changed. Returns the function that unsubscribes. */
  subscribe(listener: (state: ConnectionState) => void): () => void;
};
