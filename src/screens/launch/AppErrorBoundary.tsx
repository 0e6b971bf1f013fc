import { Component, type ReactNode } from 'react';

import { type AppStores } from '../../editor/session/appStores';
import { UiProvider } from '../../ui/UiProvider';
import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

interface Props {
  app: AppStores;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Replaces the app with the error screen after an error in a render or in an event handler. */
export class AppErrorBoundary extends Component<Props, State> {
  override state = { hasError: false };
  private removeListener: (() => void) | undefined;

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidMount(): void {
    const { uncaughtErrors } = this.props.app.services;
    this.removeListener = uncaughtErrors.addListener(() => this.setState({ hasError: true }));
  }

  override componentWillUnmount(): void {
    this.removeListener?.();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      // The key discards any dialog or menu that was open.
      <UiProvider key="error" themeName={this.props.app.settings.value.theme}>
        <UnexpectedErrorScreen onContinue={() => this.setState({ hasError: false })} />
      </UiProvider>
    );
  }
}
