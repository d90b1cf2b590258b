/** Defined by environment.js. */
declare const nodeNetworkGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeNetworkGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

export {};
