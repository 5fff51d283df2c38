import type { DateRange } from '@home-care-clock/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { callApi } from '../api/api-client';
import { useToast } from '../components/toast';

const FILE_PREFIX_BY_ROUTE = { exportVisits: 'visits', exportHours: 'hours' };

export type ReportRouteName = keyof typeof FILE_PREFIX_BY_ROUTE;

interface ReportDownload {
  isDownloading: boolean;
  receivedBytes: number;
  error: Error | null;
  startDownload: (range: DateRange) => void;
  cancelDownload: () => void;
}

function saveFile(contents: BlobPart, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves a report only once all of it has arrived, so a broken connection leaves no partial file. */
export function useReportDownload(routeName: ReportRouteName): ReportDownload {
  const showToast = useToast();
  const abortController = useRef<AbortController>(null);
  const [receivedBytes, setReceivedBytes] = useState(0);

  const mutation = useMutation({
    mutationFn: async ({ from, to, firstDate, lastDate }: DateRange) => {
      abortController.current = new AbortController();
      setReceivedBytes(0);
      const contents = await callApi(
        routeName,
        { query: { from, to } },
        {
          // The browser can keep a Blob on disk, and a large export takes minutes.
          responseType: 'blob',
          timeout: 0,
          signal: abortController.current.signal,
          onDownloadProgress: ({ loaded }) => setReceivedBytes(loaded),
        },
      );
      const fileName = `${FILE_PREFIX_BY_ROUTE[routeName]}-${firstDate}-to-${lastDate}.csv`;
      saveFile(contents, fileName);
      showToast(`Downloaded ${fileName}`);
    },
  });

  return {
    isDownloading: mutation.isPending,
    receivedBytes,
    error: mutation.error,
    startDownload: mutation.mutate,
    cancelDownload: () => {
      mutation.reset();
      abortController.current?.abort();
    },
  };
}
