import {Component} from 'react';
import {useDispatch} from 'react-redux';

import {logFailure} from '../redux/app';

// React supports error boundaries only as classes.
class Boundary extends Component {
  state = {hasError: false, resetKey: this.props.resetKey};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  static getDerivedStateFromProps({resetKey}, state) {
    return resetKey === state.resetKey ? null : {hasError: false, resetKey};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const {children, Fallback} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return Fallback && <Fallback onRetry={() => this.setState({hasError: false})} />;
  }
}

/**
 * Logs a rendering error of `children` and shows `Fallback`, if any, in their place. They render
 * again when `Fallback` calls its `onRetry` prop, or when `resetKey` changes.
 */
const ErrorBoundary = props => {
  const dispatch = useDispatch();
  return <Boundary {...props} onError={error => dispatch(logFailure(error))} />;
};

export default ErrorBoundary;
