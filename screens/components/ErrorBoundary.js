import {Component} from 'react';

/** Shows `Fallback`, with `error` and `onRetry`, in place of children that threw. */
class ErrorBoundary extends Component {
    state = {error: null};

    static getDerivedStateFromError(error) {
        return {error};
    }

    render() {
        const {Fallback, children} = this.props;
        const {error} = this.state;
        return error ? (
            <Fallback error={error} onRetry={() => this.setState({error: null})} />
        ) : (
            children
        );
    }
}

export default ErrorBoundary;
