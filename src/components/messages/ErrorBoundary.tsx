import {Component, type PropsWithChildren} from 'react';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/messages/EmptyState';
import {faultLog} from '@/runtime/faultLog';
import {i18n} from '@/translations/i18n';

type Props = PropsWithChildren<{onBack?: () => void}>;

/** A render error that reached the root would end the app, recording and all. */
export class ErrorBoundary extends Component<Props> {
  override state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  override componentDidCatch(error: unknown) {
    faultLog.addError(error);
  }

  override render() {
    const {children, onBack} = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <EmptyState icon="error-outline" message={i18n.t('common.errors.screen')}>
        <Button
          label={i18n.t('common.retry')}
          onPress={() => this.setState({hasFailed: false})}
        />
        {onBack && (
          <Button
            variant="text"
            label={i18n.t('common.back')}
            onPress={onBack}
          />
        )}
      </EmptyState>
    );
  }
}
