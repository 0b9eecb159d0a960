import { spacing } from '@daily-routine/design/tokens';
import { Children, type ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useAppTheme } from '../theme/theme';

export type SpacingName = keyof typeof spacing | 'none';

export function getSpacing(name: SpacingName): number {
  return name === 'none' ? 0 : spacing[name];
}

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = 'none',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[{ gap: getSpacing(gap), alignItems: align, justifyContent: justify, flex }, style]}
      {...viewProps}
    />
  );
}

export function Row({
  wrap = false,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}

/** Lays its children out in equal columns, or one under another when the text is large. */
export function EqualColumns({
  gap = 'md',
  children,
}: Pick<LayoutProps, 'gap' | 'children'>): ReactElement {
  const { isLargeText } = useAppTheme();
  if (isLargeText) {
    return <Column gap={gap}>{children}</Column>;
  }
  return (
    <Row gap={gap} align="stretch">
      {Children.map(children, (child) => child && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}

/** Takes up the free space, which pushes its later siblings to the end. */
export function Spacer(): ReactElement {
  return <View style={{ flexGrow: 1 }} />;
}
