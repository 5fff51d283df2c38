import { describeError, formatCount } from '@home-care-clock/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { DirectoryDefinition, DirectoryRecord } from './directory-definition';
import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { Notice } from '../components/notice';
import { QueryStatus } from '../components/query-status';
import { Section } from '../components/section';
import { StatusChip } from '../components/status-chip';

interface StatusSectionProps<Item extends DirectoryRecord> {
  directory: DirectoryDefinition<Item>;
  record: Item;
}

interface DeactivationDialogProps<Item extends DirectoryRecord> extends StatusSectionProps<Item> {
  isBusy: boolean;
  errorNotice: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

function DeactivationDialog<Item extends DirectoryRecord>({
  directory,
  record,
  errorNotice,
  ...dialogProps
}: DeactivationDialogProps<Item>): ReactNode {
  const impactQuery = useQuery({
    queryKey: [directory.noun, 'deactivationImpact', record.id],
    queryFn: () => directory.getDeactivationImpact(record.id),
    gcTime: 0,
  });
  const impact = impactQuery.data;
  const isAffected = impact && impact.futureShiftCount + impact.openEntryCount > 0;

  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Deactivate ${directory.getName(record)}?`}
      confirmLabel="Deactivate"
      cancelLabel="Keep active"
      disabled={!impact}
    >
      <p className="muted">{directory.deactivationEffect}</p>
      <QueryStatus query={impactQuery} />
      <div aria-live="polite">
        {impact && !isAffected && <p>No future shifts or open time entries are affected.</p>}
        {isAffected && (
          <Notice tone="warning">
            This affects {formatCount(impact.futureShiftCount, 'future shift')} and{' '}
            {formatCount(impact.openEntryCount, 'open time entry', 'open time entries')}. They stay
            as they are until a coordinator changes them in the app.
          </Notice>
        )}
      </div>
      {errorNotice}
    </ConfirmDialog>
  );
}

/** Deactivates or reactivates `record` at once, leaving the rest of the form as typed. */
export function StatusSection<Item extends DirectoryRecord>({
  directory,
  record,
}: StatusSectionProps<Item>): ReactNode {
  const queryClient = useQueryClient();
  const [isActive, setIsActive] = useState(record.active);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: (active: boolean) => directory.setActive(record.id, active),
    onSuccess: ({ active }) => {
      setIsActive(active);
      setIsConfirming(false);
      void queryClient.invalidateQueries();
    },
  });
  const errorNotice = mutation.error && (
    <Notice tone="danger">{describeError(mutation.error)}</Notice>
  );

  return (
    <Section title="Status">
      <div className="split-row" aria-live="polite">
        <StatusChip isActive={isActive} />
        <Button
          variant={isActive ? 'danger' : 'secondary'}
          isBusy={mutation.isPending}
          onClick={() => (isActive ? setIsConfirming(true) : mutation.mutate(true))}
        >
          {isActive ? 'Deactivate' : 'Reactivate'} {directory.noun}
        </Button>
      </div>
      {isConfirming ? (
        <DeactivationDialog
          directory={directory}
          record={record}
          isBusy={mutation.isPending}
          errorNotice={errorNotice}
          onConfirm={() => mutation.mutate(false)}
          onCancel={() => {
            mutation.reset();
            setIsConfirming(false);
          }}
        />
      ) : (
        errorNotice
      )}
    </Section>
  );
}
