import axios from 'axios';
import { expect, vi } from 'vitest';

import { describeContract } from './support/contract';

describeContract((it) => {
  it.for([
    { fault: 'timeout', result: { code: 'ECONNABORTED' }, retryStatus: 201 },
    { fault: 'drop_response', result: { code: 'ERR_NETWORK' }, retryStatus: 200 },
    { fault: 'invalid_token', result: { status: 401 }, retryStatus: 201 },
    { fault: 'validation_failed', result: { status: 422 }, retryStatus: 201 },
  ] as const)(
    'applies $fault to one request of one route',
    async ({ fault, result, retryStatus }, { scenario }) => {
      scenario.backend.injectFault(fault, { routeName: 'createClockEvent' });
      const body = scenario.buildClockEvent(await scenario.scheduleShift(), 'in', 0);
      const sendEvent = () => scenario.caregiver.sendRequest('createClockEvent', { body });
      expect(await sendEvent().catch((error) => error)).toMatchObject(result);
      expect((await sendEvent()).status).toBe(retryStatus);
    },
  );

  it('applies a lasting fault to every route until it is cleared', async ({
    scenario: { backend, caregiver },
  }) => {
    backend.injectFault('service_unavailable', { requestCount: Infinity });
    expect((await caregiver.sendRequest('checkHealth')).status).toBe(503);
    expect((await caregiver.sendRequest('getProfile')).status).toBe(503);
    backend.clearFaults();
    expect((await caregiver.sendRequest('getProfile')).status).toBe(200);
  });

  it('leaves a hanging request pending until it is aborted', async ({
    scenario: { backend, caregiver },
  }) => {
    backend.injectFault('hang', { routeName: 'checkHealth' });
    const controller = new AbortController();
    const onSettled = vi.fn();
    const request = axios('/health', {
      baseURL: backend.apiBaseUrl,
      adapter: backend.httpAdapter,
      signal: controller.signal,
    }).finally(onSettled);
    await caregiver.callRoute('getProfile');
    expect(onSettled).not.toHaveBeenCalled();
    controller.abort();
    await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});
