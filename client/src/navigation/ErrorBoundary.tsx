import { Component, type ReactNode } from "react";
import Recovery from "@/screens/startup/Recovery";
import { diagnostics } from "@/services/diagnostics";

interface Props {
  /** A way out, for a screen that may fail again. */
  onBack?: () => void;
  children: ReactNode;
}

export default class ErrorBoundary extends Component<
  Props,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    void diagnostics.capture(error, "render");
  }

  render() {
    const { onBack, children } = this.props;
    return this.state.hasFailed ? (
      <Recovery
        onBack={onBack}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      children
    );
  }
}
