import { useMutation } from '@tanstack/react-query';

import { describeFailure } from '@/lib/forms/describe-failure';

import { useApi } from './use-api';

export interface RemoteWrite<Input> {
  /** `onSuccess` runs after the server has accepted the write. */
  sendWrite: (input: Input, onSuccess: () => void) => void;
  isBusy: boolean;
  error: string | null;
  clearError: () => void;
}

export function useRemoteWrite<Input>(
  writeData: (input: Input) => Promise<unknown>,
): RemoteWrite<Input> {
  const { reloadData } = useApi();
  const mutation = useMutation({ mutationFn: writeData, onSettled: reloadData });
  return {
    sendWrite: (input, onSuccess) => mutation.mutate(input, { onSuccess }),
    isBusy: mutation.isPending,
    error: mutation.error && describeFailure(mutation.error),
    clearError: mutation.reset,
  };
}
