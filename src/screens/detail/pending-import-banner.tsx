import type { PendingImport } from '../../model/pending-import';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAction } from '../shared/use-action';
import { useImportQueue } from '../shared/use-import-queue';

export function PendingImportBanner({ pendingImport }: { pendingImport: PendingImport }) {
  const { fileName, failureMessage } = pendingImport;
  const queue = useImportQueue();
  const retry = useAction(() => queue.retryFailedFiles(), "Couldn't try again");
  if (failureMessage === null) {
    return <Banner tone="info" message={`${fileName} is saved and waiting to be read.`} />;
  }
  return (
    <Banner tone="error" message={`${fileName}: ${failureMessage}`}>
      <Button label="Try again" variant="text" onPress={() => retry.run()} />
    </Banner>
  );
}
