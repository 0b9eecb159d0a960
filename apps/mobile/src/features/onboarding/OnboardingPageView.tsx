import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';
import { FactList } from './FactList';
import type { OnboardingPage } from './use-onboarding-pages';

const PICTURE_HEIGHT_RATIO = 0.15;

interface OnboardingPageViewProps {
  page: OnboardingPage;
  /** Shown under the permission's instruction. */
  children: ReactNode;
}

export function OnboardingPageView({ page, children }: OnboardingPageViewProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const pictureSize = Math.round(useWindowDimensions().height * PICTURE_HEIGHT_RATIO);
  const { permissionRequest, confirmation } = page;
  const factList = <FactList facts={page.facts} />;

  // With large text the facts come last, because they would push the instruction out of view.
  return (
    <>
      <Column align="center" gap="md" style={{ paddingVertical: spacing.xs }}>
        {!isLargeText && <PictureTile picture={page.picture} shape="circle" size={pictureSize} />}
        <Text role="heading" variant="title" align="center">
          {page.title}
        </Text>
      </Column>
      {!isLargeText && factList}
      {permissionRequest && <Banner tone="info" title={permissionRequest.message} />}
      {confirmation !== undefined && (
        <Banner tone="info" icon="check-circle" title={confirmation} />
      )}
      {children}
      {isLargeText && factList}
    </>
  );
}
