import {Component, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../i18n';
import {BlankState, reloadPageAtHome} from '../../shared';
import {Colors} from '../../theme';

interface CrashNoticeProps {
  onRetry(): void;
}

function CrashNotice({onRetry}: CrashNoticeProps): ReactElement {
  const {t} = useTranslator();
  return (
    <View style={styles.page}>
      <BlankState
        icon="alert-circle-outline"
        tone="red"
        title={t('common.crashTitle')}
        hint={t('common.crashMessage')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

interface CrashGuardState {
  crashed: boolean;
}

export class CrashGuard extends Component<
  {children: ReactNode},
  CrashGuardState
> {
  state = {crashed: false};

  static getDerivedStateFromError(): CrashGuardState {
    return {crashed: true};
  }

  restartApp = (): void => {
    // In a browser the cause may be a chunk that failed to load, which needs a reload.
    reloadPageAtHome();
    this.setState({crashed: false});
  };

  render(): ReactNode {
    return this.state.crashed ? (
      <CrashNotice onRetry={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', backgroundColor: Colors.page},
});
