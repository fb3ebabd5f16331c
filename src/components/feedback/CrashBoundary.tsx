import { Component, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space, themedStyles } from '../../theme/theme';
import { Gutter } from '../layout/Gutter';
import { ErrorState } from './ErrorState';

interface CrashBoundaryProps {
  title: string;
  message: string;
  onCrash: (error: unknown) => void;
  children: ReactNode;
}

/** Stands in for children that threw, and offers to draw them again. It needs no provider above it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    const { title, message, children } = this.props;
    if (!this.state.crashed) return children;
    return <Crashed title={title} message={message} onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crashed(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={useStyles().page}>
      <Gutter>
        <ErrorState {...props} />
      </Gutter>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ color }) => ({
  page: { flexGrow: 1, paddingVertical: space[16], justifyContent: 'center', backgroundColor: color.page },
}));
