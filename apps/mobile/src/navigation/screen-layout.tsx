import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

function FailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const footer = navigation.canGoBack() && (
    <Button variant="surface" icon="arrow-left" label="Go back" onPress={navigation.goBack} />
  );
  return (
    <Screen footer={footer}>
      <ErrorState
        title="This screen did not open."
        message="You did nothing wrong. The other screens still work."
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Gives each screen its own error boundary, so that a render error never takes Help with it. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary renderFallback={(retry) => <FailedScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}
