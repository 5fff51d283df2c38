import { type AxiosAdapter, getAdapter } from 'axios';

/** `XMLHttpRequest` is the transport that uploads React Native's `{ uri, name, type }` parts. */
export function createHttpAdapter(): AxiosAdapter {
  return getAdapter('xhr');
}
