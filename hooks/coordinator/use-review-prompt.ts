import { useState } from 'react';

import { useRemoteWrite } from '@/hooks/remote/use-remote-write';

export interface ReviewRequest {
  title: string;
  message: string;
  sendReview: (comment: string) => Promise<unknown>;
}

export interface ReviewPrompt {
  requestReview: (request: ReviewRequest) => void;
  /** The props of the comment sheet while it is open. */
  sheet:
    | (Omit<ReviewRequest, 'sendReview'> & {
        isBusy: boolean;
        error: string | null;
        onConfirm: (comment: string) => void;
        onClose: () => void;
      })
    | null;
}

/** Asks for an optional comment before a review or a decision is sent. */
export function useReviewPrompt(): ReviewPrompt {
  const [request, setRequest] = useState<ReviewRequest | null>(null);
  const { sendWrite, isBusy, error, clearError } = useRemoteWrite(async (comment: string) =>
    request?.sendReview(comment),
  );
  function closeSheet(): void {
    setRequest(null);
    clearError();
  }
  return {
    requestReview: setRequest,
    sheet: request && {
      title: request.title,
      message: request.message,
      isBusy,
      error,
      onConfirm: (comment) => sendWrite(comment, closeSheet),
      onClose: closeSheet,
    },
  };
}
