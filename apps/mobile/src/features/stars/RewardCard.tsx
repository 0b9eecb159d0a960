import { formatCount } from '@daily-routine/client/format/text';
import { getPicture } from '@daily-routine/design/pictures';
import { radius } from '@daily-routine/design/tokens';
import { parsePhotoId } from '@daily-routine/domain/photos/references';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';
import { PhotoImage } from '../photos/PhotoImage';

/** A picture across the width of the card. */
function WidePicture({ picture }: { picture: string }): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  // With large text the card is twice as wide, and a low strip would crop most of a photo.
  const height = isLargeText ? 132 : 84;
  const photoId = parsePhotoId(picture);
  return (
    <View
      aria-hidden
      style={[styles.picture, { height, backgroundColor: colors[getPicture(picture).tint] }]}
    >
      {photoId === null ? (
        <PictureTile picture={picture} size={height} />
      ) : (
        <PhotoImage photoId={photoId} size={height} />
      )}
    </View>
  );
}

interface RewardCardProps {
  reward: Reward;
  starBalance: number;
  onSwap: () => void;
}

export function RewardCard({ reward, starBalance, onSwap }: RewardCardProps): ReactElement {
  const { title, icon, cost } = reward;
  const isAffordable = cost <= starBalance;
  const label = isAffordable ? 'Swap' : formatCount(cost - starBalance, 'more star');

  return (
    <Card padding="md" gap="sm" style={styles.card}>
      <WidePicture picture={icon} />
      <Row wrap gap="xs" justify="space-between" style={styles.text}>
        <Text weight={500}>{title}</Text>
        <StarBadge count={cost} />
      </Row>
      <Button
        variant="tonal"
        size="small"
        icon={isAffordable ? 'arrows-left-right' : undefined}
        label={label}
        accessibilityLabel={`${label} for ${title}`}
        isDisabled={!isAffordable}
        style={styles.button}
        onPress={onSwap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  text: { flexGrow: 1, alignContent: 'flex-start' },
  button: { paddingHorizontal: 0 },
});
