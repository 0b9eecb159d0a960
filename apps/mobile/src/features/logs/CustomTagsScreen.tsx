import { tagCategoryLabels } from '@daily-routine/client/feelings/messages';
import { customTagMessages } from '@daily-routine/client/feelings/parent-messages';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import {
  MAX_CUSTOM_TAG_COUNT,
  tagCategories,
  type CustomTag,
} from '@daily-routine/domain/feelings/schemas';
import { builtInTags, listCustomTags } from '@daily-routine/domain/feelings/tags';
import { Fragment, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';

function CustomTagRow({ tag }: { tag: CustomTag }): ReactElement {
  const { submitMutation, errorMessage } = useMutationAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="tag"
        title={tag.label}
        action={
          <IconButton
            icon="trash"
            label={`Delete ${tag.label}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={customTagMessages.getDeleteTitle(tag.label)}
        message={customTagMessages.deleteHint}
        confirmLabel="Delete tag"
        onConfirm={() => submitMutation('deleteCustomTag', { tagId: tag.id })}
        onCancel={() => setIsConfirming(false)}
      >
        {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}

export function CustomTagsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const state = useHouseholdState();
  const childName = useChildName();
  const isFull = state.customTags.length >= MAX_CUSTOM_TAG_COUNT;

  const footer = (
    <Button
      icon="plus"
      label="New tag"
      isDisabled={isFull}
      onPress={() => navigation.navigate('NewCustomTag')}
    />
  );
  return (
    <StackScreen title="Your own tags" footer={footer}>
      <Text variant="caption" color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
        {customTagMessages.getDescription(childName)}
      </Text>
      {isFull && <Banner tone="neutral" title={customTagMessages.limitReached} />}
      {tagCategories.map((category) => (
        <Fragment key={category}>
          <SectionHeader title={tagCategoryLabels[category]} />
          <ListGroup>
            {listCustomTags(state, category).map((tag) => (
              <CustomTagRow key={tag.id} tag={tag} />
            ))}
            <Text variant="caption" color="textMuted" style={{ padding: spacing.lg }}>
              Always there: {builtInTags[category].join(', ')}
            </Text>
          </ListGroup>
        </Fragment>
      ))}
    </StackScreen>
  );
}
