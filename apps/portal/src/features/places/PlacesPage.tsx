import { useChildName } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import { usePlaces } from '@daily-routine/client/places/use-places';
import type { Place } from '@daily-routine/domain/places/schemas';
import { Button, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { HouseholdMap } from '../maps/HouseholdMap';
import { DeletePlaceDialog } from './DeletePlaceDialog';
import { PlaceDialog } from './PlaceDialog';
import { PlaceRow } from './PlaceRow';
import classes from './Places.module.css';

type OpenDialog = { kind: 'editor'; place?: Place } | { kind: 'deletion'; place: Place };

export function PlacesPage(): ReactElement {
  const childName = useChildName();
  const { items, markers, addLabel, isFull, locationWarning } = usePlaces();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const addButton = (
    <Button
      leftSection={<Icon name="plus" />}
      disabled={isFull}
      onClick={() => setDialog({ kind: 'editor' })}
    >
      {addLabel}
    </Button>
  );

  return (
    <>
      <PageHeader
        title="Places"
        subtitle={`Know when ${childName} arrives or leaves`}
        actions={items.length > 0 && addButton}
      />
      {locationWarning && (
        <Banner tone="warning" icon={locationWarning.icon} title={locationWarning.title}>
          {locationWarning.message}
        </Banner>
      )}
      {isFull && <Banner title={placeMessages.limitReached} />}
      {items.length === 0 ? (
        <SectionCard>
          <EmptyState
            picture="house-with-garden"
            title={placeMessages.empty.title}
            description={placeMessages.empty.getDescription(childName)}
            action={addButton}
          />
        </SectionCard>
      ) : (
        <div className={classes.page}>
          <SectionCard title={placeMessages.getCount(items.length)}>
            <RowList>
              {items.map(({ place, summary }) => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  summary={summary}
                  onEdit={() => setDialog({ kind: 'editor', place })}
                  onDelete={() => setDialog({ kind: 'deletion', place })}
                />
              ))}
            </RowList>
            <Text size="sm" c="dimmed" className={classes.note}>
              <Icon name="shield-check" />
              {placeMessages.privacyNote} {placeMessages.delayNote}
            </Text>
          </SectionCard>
          <div className={classes.overviewMap}>
            <HouseholdMap
              accessibilityLabel={placeMessages.mapLabel}
              markers={markers}
              height="100%"
              isInteractive
            />
          </div>
        </div>
      )}
      {dialog?.kind === 'editor' && <PlaceDialog place={dialog.place} onClose={closeDialog} />}
      {dialog?.kind === 'deletion' && (
        <DeletePlaceDialog place={dialog.place} onClose={closeDialog} />
      )}
    </>
  );
}
