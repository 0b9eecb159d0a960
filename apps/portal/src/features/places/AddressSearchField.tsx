import { useAddressSearch } from '@daily-routine/client/maps/use-address-search';
import { placeMessages } from '@daily-routine/client/places/messages';
import type { Address } from '@daily-routine/domain/maps/schemas';
import { Combobox, Loader, Text, TextInput, useCombobox } from '@mantine/core';
import { useState, type KeyboardEvent, type ReactElement, type Ref } from 'react';
import { Icon } from '../../components/Icon';
import classes from './Places.module.css';

interface AddressSearchFieldProps {
  ref: Ref<HTMLInputElement>;
  error: string | undefined;
  onSelect: (address: Address) => void;
}

export function AddressSearchField({
  ref,
  error,
  onSelect,
}: AddressSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const { addresses, isSearching, message } = useAddressSearch(text);
  const combobox = useCombobox({
    opened: isOpen && (addresses.length > 0 || message !== null),
    onOpenedChange: setIsOpen,
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setIsOpen(true);
    combobox.resetSelectedOption();
  }

  function selectAddress(address: Address | undefined): void {
    if (address !== undefined) {
      onSelect(address);
      changeText('');
    }
  }

  /** With no option highlighted, Enter takes the best match and never submits the form. */
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && combobox.getSelectedOptionIndex() === -1) {
      event.preventDefault();
      selectAddress(isSearching ? undefined : addresses[0]);
    }
  }

  return (
    <Combobox
      store={combobox}
      withinPortal={false}
      onOptionSubmit={(id) => selectAddress(addresses.find((address) => address.id === id))}
    >
      <Combobox.Target withExpandedAttribute>
        <TextInput
          ref={ref}
          data-autofocus
          label={placeMessages.form.search}
          placeholder={placeMessages.form.searchPlaceholder}
          leftSection={<Icon name="magnifying-glass" />}
          rightSection={isSearching && <Loader size="xs" />}
          value={text}
          error={error}
          onChange={(event) => changeText(event.currentTarget.value)}
          onKeyDown={handleKeyDown}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options aria-label="Addresses">
          {addresses.map(({ id, name, text: addressText }) => (
            <Combobox.Option key={id} value={id} className={classes.searchResult}>
              <Icon name="map-pin" color="var(--color-primary)" />
              <div>
                <Text>{name ?? addressText}</Text>
                {name && (
                  <Text size="sm" c="dimmed">
                    {addressText}
                  </Text>
                )}
              </div>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {message && (
          <Text role="status" size="sm" c="dimmed" p="md">
            {message}
          </Text>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
