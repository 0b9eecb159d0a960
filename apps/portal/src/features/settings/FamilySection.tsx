import { settingsMessages } from '@daily-routine/client/settings/messages';
import { useFamily } from '@daily-routine/client/settings/use-family';
import { useNameForm } from '@daily-routine/client/settings/use-name-form';
import type { Member } from '@daily-routine/domain/household/schemas';
import { Button, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { FormDialog } from '../../components/FormDialog';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { createSuccessHandler } from '../../components/toasts';

function NameDialog({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { form, submitForm, hint, ...dialogProps } = useNameForm(
    member,
    createSuccessHandler(onClose),
  );

  return (
    <FormDialog
      {...dialogProps}
      size="sm"
      submitLabel="Save name"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        {...form.register('displayName')}
        label="Name"
        description={hint}
        autoComplete="off"
        error={form.formState.errors.displayName?.message}
        data-autofocus
      />
    </FormDialog>
  );
}

export function FamilySection(): ReactElement {
  const family = useFamily();
  const [editedMember, setEditedMember] = useState<Member | null>(null);

  return (
    <SectionCard {...settingsMessages.family}>
      <RowList>
        {family.map(({ member, description, canRename }) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} size={48} />}
            title={member.displayName}
            subtitle={description}
            trailing={
              canRename && (
                <Button
                  variant="light"
                  size="sm"
                  aria-label={`Rename ${member.displayName}`}
                  onClick={() => setEditedMember(member)}
                >
                  Rename
                </Button>
              )
            }
          />
        ))}
      </RowList>
      {editedMember && <NameDialog member={editedMember} onClose={() => setEditedMember(null)} />}
    </SectionCard>
  );
}
