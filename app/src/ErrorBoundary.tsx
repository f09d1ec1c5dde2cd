import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DesignProvider } from './components/DesignProvider';
import { EmptyState } from './components/EmptyState';
import { Screen } from './components/Screen';
import { useLanguage } from './i18n/useLanguage';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  return (
    <DesignProvider direction={direction}>
      <Screen>
        <EmptyState
          pictureId="toolbox"
          title={t('errors.crashTitle')}
          message={t('errors.crashBody')}
          action={{ label: t('errors.crashAction'), icon: 'refresh', onPress: onRestart }}
        />
      </Screen>
    </DesignProvider>
  );
}

/** Recovers by mounting the app again. It touches no storage, so the outbox is kept. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
