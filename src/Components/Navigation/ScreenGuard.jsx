import { Component } from 'react';

import { Trouble } from './Trouble';

class ScreenGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Trouble
        reason="screen"
        onRetry={() => this.setState({ crashed: false })}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
    );
  }
}

/** A navigator's `screenLayout`: a crash stays inside its own screen. */
export function guardScreen({ navigation, children }) {
  return <ScreenGuard navigation={navigation}>{children}</ScreenGuard>;
}
