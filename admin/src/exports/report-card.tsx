import { type DateRange, describeError } from '@home-care-clock/domain';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { type ReportRouteName, useReportDownload } from './use-report-download';
import { Button } from '../components/button';
import { Notice } from '../components/notice';

const BYTES_PER_MEGABYTE = 1_000_000;

interface ReportCardProps {
  routeName: ReportRouteName;
  title: string;
  description: string;
  /** Null while the chosen dates are invalid. */
  range: DateRange | null;
}

export function ReportCard({ routeName, title, description, range }: ReportCardProps): ReactNode {
  const download = useReportDownload(routeName);
  return (
    <section className="report-card card stack">
      <h2>{title}</h2>
      <p className="muted">{description}</p>
      {download.error && (
        <Notice tone="danger">No file was saved. {describeError(download.error)}</Notice>
      )}
      {download.isDownloading && (
        <div className="split-row">
          <p className="overline">
            {(download.receivedBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB received
          </p>
          <Button variant="text" onClick={download.cancelDownload}>
            Cancel
          </Button>
        </div>
      )}
      <Button
        variant="primary"
        icon={Download}
        disabled={range === null}
        isBusy={download.isDownloading}
        onClick={() => range && download.startDownload(range)}
      >
        Download {title.toLowerCase()}
      </Button>
    </section>
  );
}
