import { Component } from 'react';
import Button from './Button';
import CenteredPage from './CenteredPage';
import EmptyState from './EmptyState';

/** The error boundary. With `onLeave`, it also offers a way out of a screen that keeps failing. */
export default class CrashGuard extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    render() {
        const { children, onLeave } = this.props;
        if (!this.state.crashed) return children;
        return (
            <CenteredPage>
                <EmptyState
                    icon="alert"
                    title="This screen couldn’t open"
                    message="Everything you saved is safe. Check your connection and try again."
                >
                    <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
                    {onLeave && <Button label="Go back" variant="tint" onPress={onLeave} />}
                </EmptyState>
            </CenteredPage>
        );
    }
}
