import { type ReactElement, useState } from 'react';

import { Button } from '@/components/atoms/button';
import { BottomSheet } from '@/components/molecules/bottom-sheet';
import { ErrorNotice } from '@/components/molecules/error-notice';
import { TextField } from '@/components/molecules/text-field';

export interface ReviewCommentSheetProps {
  title: string;
  message: string;
  isBusy: boolean;
  error: string | null;
  onConfirm: (comment: string) => void;
  onClose: () => void;
}

export function ReviewCommentSheet({
  isBusy,
  error,
  onConfirm,
  ...sheetProps
}: ReviewCommentSheetProps): ReactElement {
  const [comment, setComment] = useState('');
  return (
    <BottomSheet {...sheetProps} requiresChoice={comment !== ''}>
      <TextField label="Comment (optional)" lineCount={2} value={comment} onChange={setComment} />
      <ErrorNotice message={error} />
      <Button label="Confirm" isBusy={isBusy} onPress={() => onConfirm(comment)} />
      <Button label="Cancel" variant="plain" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
