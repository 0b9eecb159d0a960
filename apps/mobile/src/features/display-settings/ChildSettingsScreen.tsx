import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/types';

export function ChildSettingsScreen({ navigation }: ScreenProps<'ChildSettings'>): ReactElement {
  return (
    <StackScreen title="Settings">
      <SectionHeader title="For you" />
      <ListGroup>
        <ListRow
          hasChevron
          leading={<PictureTile picture="artist-palette" />}
          title="How the app looks"
          subtitle="Colours, text size and movement"
          onPress={() => navigation.navigate('DisplaySettings')}
        />
        <ListRow
          hasChevron
          leading={<PictureTile picture="eyes" />}
          title="What parents can see"
          subtitle="And what they cannot see"
          onPress={() => navigation.navigate('WhatParentsSee')}
        />
      </ListGroup>
      <SectionHeader title="For parents" />
      <ListGroup>
        <ListRow
          hasChevron
          leading={<PictureTile picture="locked" />}
          title="Parent mode"
          subtitle="Needs the PIN"
          onPress={() => navigation.navigate('ParentUnlock')}
        />
      </ListGroup>
    </StackScreen>
  );
}
