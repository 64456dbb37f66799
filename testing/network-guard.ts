const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const calledApiNames: string[] = [];

/** Makes each network API throw. Calls are also recorded, since the caller could catch the error. */
export function blockNetwork(): void {
  for (const apiName of NETWORK_API_NAMES) {
    function rejectCall(): never {
      calledApiNames.push(apiName);
      throw new Error(`Network access is blocked: ${apiName}`);
    }
    Object.defineProperty(globalThis, apiName, { configurable: true, value: rejectCall });
  }
}

/** Returns the name of the API of each network call so far, and clears the record. */
export function takeNetworkCalls(): string[] {
  return calledApiNames.splice(0);
}
