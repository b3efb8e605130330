import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getUserMessage } from '../../model/errors';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

interface StartFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartFailureScreen({ error, onRetry }: StartFailureScreenProps) {
  const cause = getUserMessage(error, "The app's database couldn't be read.");
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="database-alert-outline"
        title="Couldn't open your receipts"
        message={`${cause} Nothing was changed or deleted.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
