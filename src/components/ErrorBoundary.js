import { Component } from 'react';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

/** Replaces a crashed screen. Going back mounts the navigators anew, at Home, over the same store. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Page title="Paperling">
                <EmptyState
                    icon="bandage"
                    title="Something went wrong"
                    message="Everything you saved is still in your Library."
                >
                    <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
                </EmptyState>
            </Page>
        );
    }
}
