import { pictureCategories, type Picture } from '@daily-routine/design/pictures';
import { searchPictures } from '@daily-routine/design/search-pictures';
import { Stack, TextInput, Title, UnstyledButton } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { PhotoLibrary } from '../features/photos/PhotoLibrary';
import { Dialog } from './Dialog';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import classes from './PicturePicker.module.css';
import { PictureTile } from './PictureTile';

interface SelectionProps {
  value: string | null;
  onSelect: (picture: string) => void;
}

interface PictureGroupProps extends SelectionProps {
  title: string;
  pictures: readonly Picture[];
}

function PictureGroup({ title, pictures, value, onSelect }: PictureGroupProps): ReactElement {
  return (
    <section>
      <Title order={3} size="h4" mb="sm">
        {title}
      </Title>
      <div className={classes.grid}>
        {pictures.map(({ id, label }) => (
          <UnstyledButton
            key={id}
            className={classes.option}
            aria-pressed={id === value}
            onClick={() => onSelect(id)}
          >
            <PictureTile picture={id} size={56} />
            {label}
          </UnstyledButton>
        ))}
      </div>
    </section>
  );
}

function PictureResults({ query, ...selection }: SelectionProps & { query: string }): ReactElement {
  const pictures = searchPictures(query);

  if (pictures.length === 0) {
    return (
      <EmptyState
        picture="magnifying-glass-tilted-left"
        title="No picture matches"
        description="Try a simpler word, or clear the search to use a photo of your own."
      />
    );
  }
  if (query.trim() !== '') {
    return <PictureGroup title="Matching pictures" pictures={pictures} {...selection} />;
  }
  return (
    <>
      <PhotoLibrary {...selection} />
      {pictureCategories.map(({ id, label }) => (
        <PictureGroup
          key={id}
          title={label}
          pictures={pictures.filter((picture) => picture.category === id)}
          {...selection}
        />
      ))}
    </>
  );
}

export function PicturePickerDialog({
  onClose,
  ...selection
}: SelectionProps & { onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');

  return (
    <Dialog title="Choose a picture" size="lg" onClose={onClose}>
      {/* The minimum height keeps the search field still while the results change. */}
      <Stack gap="xl" mih="80dvh">
        <TextInput
          type="search"
          aria-label="Search pictures"
          placeholder="Search, such as teeth or bus"
          leftSection={<Icon name="magnifying-glass" />}
          value={query}
          onChange={(event) => setQuery(event.currentTarget.value)}
          data-autofocus
        />
        <PictureResults query={query} {...selection} />
      </Stack>
    </Dialog>
  );
}
