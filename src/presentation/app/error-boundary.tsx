import { Component, type ReactNode } from 'react';

import { texts } from '@presentation/i18n';

import { FailureScreen } from './failure-screen';

interface ErrorBoundaryProps {
  renderContent: (crashCount: number) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  crashCount: number;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false, crashCount: 0 };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { hasError, crashCount } = this.state;
    if (!hasError) return this.props.renderContent(crashCount);

    const { title, message, action: label } = texts.common.crash;
    const onPress = (): void => this.setState({ hasError: false, crashCount: crashCount + 1 });
    return <FailureScreen title={title} message={message} action={{ label, onPress }} />;
  }
}
