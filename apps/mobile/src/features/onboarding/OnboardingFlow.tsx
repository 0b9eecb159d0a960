import { spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row, Spacer } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAndroidBack } from '../../navigation/use-android-back';
import { useAppTheme } from '../../theme/theme';
import { FactList } from './FactList';
import { formatSpokenFacts } from './facts';
import { useOnboardingPages, type OnboardingPage } from './use-onboarding-pages';

interface OnboardingFlowProps {
  onComplete: () => void;
  onOpenHelp: () => void;
}

function PreviousPageButton({ onPress }: { onPress: () => void }): ReactElement {
  useAndroidBack(onPress);
  return <IconButton icon="arrow-left" label="Back" onPress={onPress} />;
}

function PageContent({
  picture,
  title,
  facts,
  permissionRequest,
  confirmation,
}: OnboardingPage): ReactElement {
  const { isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();

  return (
    <>
      <Column align="center" gap="md" style={styles.heading}>
        {!isLargeText && (
          <PictureTile picture={picture} shape="circle" size={Math.round(height / 6.5)} />
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </Column>
      <FactList facts={facts} />
      {permissionRequest && <Banner tone="info" title={permissionRequest.message} />}
      {confirmation !== undefined && (
        <Banner tone="info" icon="check-circle" title={confirmation} />
      )}
    </>
  );
}

export function OnboardingFlow({ onComplete, onOpenHelp }: OnboardingFlowProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const pages = useOnboardingPages();
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex] ?? pages[0];
  const { permissionRequest } = page;
  const isLastPage = pageIndex === pages.length - 1;
  const leavePage = isLastPage ? onComplete : (): void => setPageIndex(pageIndex + 1);
  useAnnouncement(page.title);

  const header = (
    <Row style={styles.header}>
      {pageIndex > 0 && <PreviousPageButton onPress={() => setPageIndex(pageIndex - 1)} />}
      <Spacer />
      <Button variant="surface" size="small" icon="lifebuoy" label="Help" onPress={onOpenHelp} />
      <ReadAloudButton
        text={`${formatSpokenFacts(page.title, page.facts)} ${permissionRequest?.message ?? ''}`}
      />
    </Row>
  );
  const skipButton = permissionRequest && (
    <Button variant="text" size="small" label="Not now" onPress={leavePage} />
  );
  const footer = permissionRequest ? (
    <>
      {!isLargeText && skipButton}
      <Button label={permissionRequest.label} onPress={permissionRequest.runStep} />
    </>
  ) : (
    <Button
      icon={isLastPage ? 'sun' : 'arrow-right'}
      label={isLastPage ? 'See my day' : 'Next'}
      onPress={leavePage}
    />
  );

  // The key starts each page scrolled to the top.
  return (
    <Screen key={pageIndex} header={header} footer={footer}>
      <StepIndicator stepIndex={pageIndex} stepCount={pages.length} />
      <PageContent {...page} />
      {isLargeText && skipButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  heading: { paddingVertical: spacing.xs },
});
