import { spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row, Spacer } from '../../components/Layout';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { useAnnouncement } from '../../components/use-announcement';
import { useAndroidBack } from '../../navigation/use-android-back';
import { useAppTheme } from '../../theme/theme';
import { formatSpokenFacts } from './facts';
import { OnboardingPageView } from './OnboardingPageView';
import { useOnboardingPages } from './use-onboarding-pages';

interface OnboardingFlowProps {
  onComplete: () => void;
  onOpenHelp: () => void;
}

function PreviousPageButton({ onPress }: { onPress: () => void }): ReactElement {
  useAndroidBack(onPress);
  return <IconButton icon="arrow-left" label="Back" onPress={onPress} />;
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
      <Button
        icon="arrow-right"
        label={permissionRequest.label}
        onPress={permissionRequest.runStep}
      />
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
      <OnboardingPageView page={page}>{isLargeText && skipButton}</OnboardingPageView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
