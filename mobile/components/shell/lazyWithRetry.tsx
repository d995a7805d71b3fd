import { Component, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { online, onReconnect } from '@/lib/api/connectivity';
import { OfflineError } from '@/lib/api/errors';
import { goBack, navigationRef } from '@/lib/navigation/navigate';
import { restartApp } from '@/lib/unfinishedWork';
import { Button } from '../common/Button';
import { EmptyState, ErrorState, LoadingState } from '../common/States';
import { say } from '@mohar/domain/wording/phrase';

/**
 * Loads a screen's code when it is first shown, and catches its crashes. React.lazy would remember a failed
 * download for good, and holds every first showing back by 300 ms. `atHand` gives code that needs no waiting for.
 */
export function lazyWithRetry<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  placeholder?: ReactNode,
  atHand?: () => { default: ComponentType<Props> } | undefined,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;

  return class LazyScreen extends Component<Props, { failed: boolean }> {
    state = { failed: false };
    stopWaiting?: () => void;

    static getDerivedStateFromError(): { failed: boolean } {
      return { failed: true };
    }

    componentDidMount(): void {
      if (Loaded) return;
      void this.fetchCode();
      this.stopWaiting = onReconnect(() => this.state.failed && this.fetchCode());
    }

    componentWillUnmount(): void {
      this.stopWaiting?.();
    }

    fetchCode = async (): Promise<void> => {
      try {
        Loaded = (await load()).default;
        this.setState({ failed: false });
      } catch (error) {
        if (online.get()) console.error(error);
        this.setState({ failed: true });
      }
    };

    render(): ReactNode {
      if (this.state.failed) return <Failure isOnline={online.get()} onRetry={this.fetchCode} />;
      Loaded ??= atHand?.()?.default;
      if (Loaded) return <Loaded {...this.props} />;
      return (
        placeholder ?? (
          <View style={styles.page}>
            <LoadingState />
          </View>
        )
      );
    }
  };
}

function Failure({ isOnline, onRetry }: { isOnline: boolean; onRetry: () => Promise<void> }): ReactNode {
  return (
    <View style={styles.page}>
      {isOnline ? (
        <EmptyState
          icon="construct-outline"
          title={say('shell.crashed.title')}
          message={say('shell.crashed.message')}
          action={{ label: say('shell.crashed.restart'), onPress: restartApp }}
        />
      ) : (
        <ErrorState error={new OfflineError()} onRetry={onRetry} />
      )}
      {navigationRef.isReady() && <Button label={say('common.goBack')} variant="text" onPress={goBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
