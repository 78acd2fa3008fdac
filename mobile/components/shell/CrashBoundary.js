import { router } from 'expo-router';
import { Component } from 'react';
import { reportCrash } from '../../lib/crashReports';
import { Button, EmptyState, Screen } from '../ui';

/** Wraps one screen, so that a crash leaves the navigator standing and there is a way back. */
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  retry = () => this.setState({ crashed: false });

  navigateToSearch = () => {
    // `dismissTo('/')` is a no-op when the failed screen is a tab, because no screen is stacked.
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    this.retry();
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          tone="warm"
          title="Something went wrong"
          message="That was our fault. Your trips and preferences are safe."
        >
          <Button title="Back to Search" onPress={this.navigateToSearch} />
          <Button variant="outline" title="Try again" onPress={this.retry} />
        </EmptyState>
      </Screen>
    );
  }
}

/** For a navigator's `screenLayout`. */
export const guardScreen = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;
