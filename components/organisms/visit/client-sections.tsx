import { hasClientDetails } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { ErrorNotice } from '@/components/molecules/error-notice';
import { ListRow } from '@/components/molecules/list-row';
import { Section } from '@/components/molecules/section';
import type { CachedShift } from '@/lib/cache/cache-schemas';
import { findPhoneNumber } from '@/lib/visits/find-phone-number';

export interface ClientSectionsProps {
  shift: CachedShift;
  openMaps: (address: string) => void;
  dialNumber: (phoneNumber: string) => void;
  /** Why the maps app or the dialer did not open. */
  linkError: string | null;
}

/** The client's address and contacts, the care notes and the tasks. */
export function ClientSections({
  shift: { client, tasks },
  openMaps,
  dialNumber,
  linkError,
}: ClientSectionsProps): ReactElement | null {
  if (!hasClientDetails(client)) return null;

  const renderContact = (contact: string, description?: string): ReactElement | null => {
    const phoneNumber = findPhoneNumber(contact);
    const onPress = phoneNumber === null ? undefined : () => dialNumber(phoneNumber);
    return contact === '' ? null : (
      <ListRow
        icon="phone"
        label={contact}
        description={description}
        onPress={onPress}
        accessibilityHint="Calls this number"
      />
    );
  };
  return (
    <>
      <Section title="Client">
        <Card isList>
          <ListRow
            icon="map-pin"
            label={client.address}
            onPress={() => openMaps(client.address)}
            accessibilityHint="Opens your maps app"
          />
          {renderContact(client.phone)}
          {renderContact(client.emergencyContact, 'Emergency contact')}
        </Card>
        <ErrorNotice message={linkError} />
      </Section>
      {client.careNotes !== '' && (
        <Section title="Care notes">
          <Card>
            <AppText>{client.careNotes}</AppText>
          </Card>
        </Section>
      )}
      {tasks.length > 0 && (
        <Section title="Tasks" count={tasks.length}>
          <Card>
            {tasks.map((task, index) => (
              <AppText key={index}>{task}</AppText>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
