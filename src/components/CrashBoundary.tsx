import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import AppText from './AppText';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

interface State {
  cause: string | null;
}

export default class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: String(error) };
  }

  override render() {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <Screen kind="form">
        <EmptyState glyph="car-crash" tone="error" title={i18n.t('crash.title')} hint={i18n.t('crash.hint')}>
          <Button
            kind="main"
            label={i18n.t('common.tryAgain')}
            onPress={() => this.setState({ cause: null })}
          />
          <AppText selectable variant="caption" ink="muted" centered>
            {cause}
          </AppText>
        </EmptyState>
      </Screen>
    );
  }
}
