import { useAddressSearch } from '@daily-routine/client/maps/use-address-search';
import { placeMessages } from '@daily-routine/client/places/messages';
import type { PlaceForm } from '@daily-routine/client/places/use-place-form';
import type { Address } from '@daily-routine/domain/maps/schemas';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';

export function AddressSearchField({ placeForm }: { placeForm: PlaceForm }): ReactElement {
  const { field, fieldState } = useController({ control: placeForm.form.control, name: 'center' });
  const [text, setText] = useState('');
  const { addresses, message } = useAddressSearch(text);

  function changeText(nextText: string): void {
    setText(nextText);
    // The error would hide the search's own message.
    placeForm.form.clearErrors('center');
  }

  function selectAddress(address: Address): void {
    placeForm.selectAddress(address);
    setText('');
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Pin moved to ${address.text}`);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        icon="magnifying-glass"
        label={placeMessages.form.search}
        placeholder={placeMessages.form.searchPlaceholder}
        hint={message ?? undefined}
        error={fieldState.error?.message}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={changeText}
      />
      {addresses.length > 0 && (
        <ListGroup>
          {addresses.map((address) => (
            <ListRow
              key={address.id}
              icon="map-pin"
              title={address.name ?? address.text}
              subtitle={address.name && address.text}
              onPress={() => selectAddress(address)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
