import type { ReactElement } from 'react';

import { Notice } from './notice';

export function ErrorNotice({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : <Notice tone="danger" message={message} isAnnounced />;
}
