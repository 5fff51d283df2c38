import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useRaisedColor } from '@/contexts/surface-context';
import type { Field } from '@/lib/forms/form';
import type { PersonOption } from '@/lib/forms/shift-form';
import type { SearchResults } from '@/lib/load-state';

import { BottomSheet } from './bottom-sheet';
import { ListRow } from './list-row';
import { LoadStateView } from './load-state-view';
import { TextField } from './text-field';

export interface PersonPickerProps extends Field<PersonOption | null> {
  label: string;
  /** Shown while nobody is chosen. */
  placeholder: string;
  /** Offers `placeholder` as a choice that clears the value. */
  isClearable?: boolean;
  search: SearchResults<PersonOption>;
}

export function PersonPicker({
  label,
  placeholder,
  isClearable,
  search,
  value,
  onChange,
}: PersonPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const backgroundColor = useRaisedColor();
  const valueText = value?.name ?? placeholder;

  function choosePerson(person: PersonOption | null): void {
    onChange(person);
    setIsOpen(false);
    search.setSearchText('');
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.control, { backgroundColor }]}
      >
        <AppText color={value ? 'text' : 'textMuted'}>{valueText}</AppText>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <TextField
            label="Search by name"
            value={search.searchText}
            onChange={search.setSearchText}
            autoCorrect={false}
            maxLength={100}
          />
          {isClearable && <ListRow label={placeholder} onPress={() => choosePerson(null)} />}
          <LoadStateView loadState={search.loadState}>
            {search.items.map((person) => (
              <ListRow
                key={person.id}
                label={person.name}
                description={person.detail}
                onPress={() => choosePerson(person)}
              />
            ))}
            {search.items.length === 0 && (
              <AppText color="textMuted">
                Nobody matches. An admin adds people in the console.
              </AppText>
            )}
            {search.hasNextPage && (
              <AppText variant="caption" color="textMuted">
                Type a name to find others.
              </AppText>
            )}
          </LoadStateView>
          <Button label="Close" variant="plain" onPress={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
});
