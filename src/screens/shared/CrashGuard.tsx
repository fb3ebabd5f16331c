import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Gutter } from '../../components/Gutter';
import { useCrashReport } from '../../hooks/useCrashReport';
import { themedStyles } from '../../theme/theme';

interface BoundaryProps {
  report: (error: unknown, context: string) => void;
  children: ReactNode;
}

class Boundary extends Component<BoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.report(error, 'Drawing a screen');
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View style={useStyles().page}>
      <Gutter>
        <ErrorState
          title="This screen stopped working"
          message="Everything that you saved is still on this device and keeps syncing."
          onRetry={onRetry}
        />
      </Gutter>
    </View>
  );
}

/** Reports a crash in its children and offers to draw them again. The Outbox and sync live above it and carry on. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <Boundary report={useCrashReport()}>{children}</Boundary>;
}

const useStyles = themedStyles(({ color }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: color.page },
}));
