import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/spinner';
import { useTotals } from '../shared/queries';
import type { AppNavigation } from '../shared/routes';

interface ListFooterProps {
  hasRows: boolean;
  /** True until the scanned text has been searched to its end. */
  isSearching: boolean;
  onClearFilter: () => void;
}

/** What follows the last row: the progress of a search, or one of the two empty states. */
export function ListFooter({ hasRows, isSearching, onClearFilter }: ListFooterProps) {
  const navigation = useNavigation<AppNavigation>();
  const isLibraryEmpty = useTotals({}).data?.receiptCount === 0;
  if (isSearching) return <Spinner label="Searching scanned text…" />;
  if (hasRows) return null;
  if (isLibraryEmpty) {
    return (
      <EmptyState title="No receipts yet" message="Everything stays on this phone">
        <Button
          label="Add without photo"
          variant="text"
          onPress={() => navigation.navigate('Review', {})}
        />
        <Button label="Restore" variant="text" onPress={() => navigation.navigate('Restore')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="Nothing matches">
      <Button label="Clear filters" variant="text" onPress={onClearFilter} />
    </EmptyState>
  );
}
