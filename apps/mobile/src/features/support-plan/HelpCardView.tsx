import { spacing } from '@daily-routine/design/tokens';
import type { HelpCardFields } from '@daily-routine/domain/help-card/schemas';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

/** The help card in large type. It grows to fill the free space. */
export function HelpCardView({ card }: { card: HelpCardFields }): ReactElement {
  const { isLargeText, typography } = useAppTheme();
  const Line = isLargeText ? Column : Row;
  // Slightly smaller than a title, so that a short sentence fits on one line beside its picture.
  const lineStyle = { fontSize: typography.title.style.fontSize * 0.9 };

  return (
    <Card background="yellow" padding="xl" gap="lg" style={{ flexGrow: 1 }}>
      <Text variant="display" style={{ marginBottom: spacing.sm }}>
        {card.headline}
      </Text>
      {card.lines.map(({ icon, text }, index) => (
        <Line key={index} gap={isLargeText ? 'sm' : 'lg'}>
          <PictureTile picture={icon} size={64} background="surface" />
          <Text variant="title" weight={400} style={lineStyle}>
            {text}
          </Text>
        </Line>
      ))}
    </Card>
  );
}
