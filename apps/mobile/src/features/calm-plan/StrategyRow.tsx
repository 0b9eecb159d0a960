import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import type { CalmStrategy } from '@daily-routine/domain/calm-plan/schemas';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { useAppNavigation } from '../../navigation/use-app-navigation';

interface StrategyRowProps {
  strategy: CalmStrategy;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function StrategyRow({ strategy, isFirst, isLast, onMove }: StrategyRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { submitMutation, errorMessage } = useMutationAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { id: strategyId, title, icon } = strategy;
  const openEditor = (): void => navigation.navigate('CalmStrategyEditor', { strategyId });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListRow
        leading={<PictureTile picture={icon} />}
        title={title}
        action={
          <IconButton
            icon="dots-three"
            label={`Options for ${title}`}
            onPress={() => setOpenSheet('menu')}
          />
        }
        onPress={openEditor}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={title}
        actions={[
          { label: 'Edit', icon: 'pencil-simple', onPress: openEditor },
          { label: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onPress: () => onMove(-1) },
          { label: 'Move down', icon: 'arrow-down', isDisabled: isLast, onPress: () => onMove(1) },
          {
            label: 'Delete',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'delete'}
        title={calmPlanMessages.getDeleteTitle(title)}
        message={calmPlanMessages.deleteHint}
        confirmLabel="Delete idea"
        onConfirm={() => submitMutation('deleteCalmStrategy', { strategyId })}
        onCancel={closeSheet}
      >
        {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}
