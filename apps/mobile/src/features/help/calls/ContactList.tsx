import { formatPhoneNumber } from '@daily-routine/domain/contacts/phone-numbers';
import { listContacts } from '@daily-routine/domain/contacts/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { SectionHeader } from '../../../components/SectionHeader';
import { CallButton } from './CallButton';

export function ContactList({ state }: { state: HouseholdState }): ReactElement {
  const contacts = listContacts(state);
  const { countryCode } = state.household;
  return (
    <Column gap="sm">
      <SectionHeader title="Call someone" />
      <ListGroup>
        {contacts.length === 0 && (
          <ListRow
            leading={<PictureTile picture="telephone-receiver" shape="circle" />}
            title="Ask your parent to add contacts."
          />
        )}
        {contacts.map(({ id, name, phone, icon }, index) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} picture={icon} />}
            title={name}
            subtitle={formatPhoneNumber(phone, countryCode)}
            trailing={
              <CallButton
                phone={phone}
                countryCode={countryCode}
                variant={index === 0 ? 'primary' : 'tonal'}
                size="small"
                label="Call"
                accessibilityLabel={`Call ${name}`}
                style={{ minWidth: 104 }}
              />
            }
          />
        ))}
      </ListGroup>
    </Column>
  );
}
