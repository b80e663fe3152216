import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrashReporter } from '../../shared/device';
import { Button, EmptyState, Screen } from '../../shared/ui';

function UnexpectedErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('errors.unexpectedTitle')}
        help={t('errors.unexpectedHelp')}
      >
        <Button label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{ crashReporter: CrashReporter }>,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <UnexpectedErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
