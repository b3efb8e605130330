import type { ReviewNotice } from '../../model/review-notice';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useImportQueue, useImportQueueState } from '../shared/use-import-queue';

export function NoticeBanner({ notice }: { notice: ReviewNotice }) {
  const importQueue = useImportQueue();
  const { isStopped } = useImportQueueState();
  if (notice.kind !== 'unread') return <Banner message={notice.message} />;
  return (
    <Banner tone="info" message={notice.message}>
      {isStopped && (
        <Button label="Resume reading" variant="text" onPress={() => void importQueue.resume()} />
      )}
    </Banner>
  );
}
