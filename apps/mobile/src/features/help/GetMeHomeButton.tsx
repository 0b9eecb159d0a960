import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/use-haptics';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { useHelpActions } from './use-help-actions';
import { useParentsText } from './use-parents-text';

export function GetMeHomeButton(): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const { requestHelp } = useHelpActions();
  const playHaptic = useHaptics();
  const description = `Tells ${useParentsText()} where you are`;

  function startGetMeHome(): void {
    void requestHelp({ isPractice: false });
    playHaptic('success');
    navigation.navigate('GetMeHome');
  }

  return (
    <Card
      variant="hero"
      background="primary"
      aria-label="Get me home"
      accessibilityHint={description}
      onPress={startGetMeHome}
    >
      <Row gap="lg">
        <PictureTile
          picture="house-with-garden"
          size={isLargeText ? 56 : 72}
          background="surface"
        />
        <Column flex={1}>
          <Text variant="title" color="onPrimary">
            Get me home
          </Text>
          {!isLargeText && (
            <Text variant="caption" color="onPrimary">
              {description}
            </Text>
          )}
        </Column>
        {!isLargeText && <Icon name="caret-right" color="onPrimary" />}
      </Row>
      {isLargeText && (
        <Text variant="caption" color="onPrimary">
          {description}
        </Text>
      )}
    </Card>
  );
}
