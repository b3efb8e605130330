import type { PendingImport } from '../../model/pending-import';
import { Banner } from '../../ui/banner';

export function PendingImportBanner({ pendingImport }: { pendingImport: PendingImport }) {
  const { fileName, failureMessage } = pendingImport;
  if (failureMessage === null) {
    return <Banner tone="info" message={`${fileName} is saved and waiting to be read.`} />;
  }
  return <Banner tone="error" message={`${fileName}: ${failureMessage}`} />;
}
