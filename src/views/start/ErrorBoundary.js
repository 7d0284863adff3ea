const ErrorBoundary = ({children = null}) => children;

export default ErrorBoundary;
