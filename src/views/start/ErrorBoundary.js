import {Component} from 'react';

import CrashScreen from './CrashScreen';

/** Offers a restart after a rendering error. React supports error boundaries only as classes. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestarted={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
