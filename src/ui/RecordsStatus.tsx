import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { EmptyPrompt } from './EmptyPrompt';

interface RecordsStatusProps {
  status: 'loading' | 'failed';
  onRetry: () => void;
}

/** Stands in for records that have not been read. */
export function RecordsStatus({ status, onRetry }: RecordsStatusProps): ReactElement {
  if (status === 'loading') return <ActivityIndicator aria-label="Loading" style={styles.wait} />;
  return (
    <EmptyPrompt
      icon="database-alert-outline"
      title="Your records could not be read"
      action={{ label: 'Try again', onPress: onRetry }}
    >
      Nothing has been deleted. Try again, or close the app and open it again.
    </EmptyPrompt>
  );
}

const styles = StyleSheet.create({ wait: { marginTop: 64 } });
