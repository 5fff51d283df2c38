import { expect, it, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { createHttpAdapter } from '@/device/http-adapter';

it('sends a form through XMLHttpRequest without serializing it', async () => {
  const request = { open: jest.fn(), send: jest.fn(), onloadend: () => {}, status: 201 };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  const form = new FormData();

  const response = axios.post('https://api.example.org/photos', form, {
    adapter: createHttpAdapter(),
  });
  await waitFor(() => expect(request.send).toHaveBeenCalledWith(form));
  request.onloadend();
  expect((await response).status).toBe(201);
});

// axios looks for XMLHttpRequest as it loads, and Jest's environment has none.
jest.mock('axios', () => {
  Object.assign(globalThis, { XMLHttpRequest: class {} });
  return jest.requireActual('axios');
});
