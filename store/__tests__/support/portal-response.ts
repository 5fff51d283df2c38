import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

/** The HTML page of a captive portal or a proxy. */
export function createPortalResponse(
  config: InternalAxiosRequestConfig,
  status: number,
): AxiosResponse {
  const data = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';
  return { config, status, statusText: '', headers: { 'content-type': 'text/html' }, data };
}
