import { useUploadedThumbnailUrl } from '../../hooks/uploads/useUploadedThumbnailUrl';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { Thumbnail } from '../photos/Thumbnail';

/** A finished job's staged copy is deleted, so its thumbnail comes from the service. */
export function FinishedJobThumbnail({ job }: { job: UploadJob }) {
  const { id, accountId, photoId, thumbUrl } = job;
  if (photoId && !thumbUrl) {
    return <UnresolvedThumbnail key={id} jobId={id} accountId={accountId} photoId={photoId} />;
  }
  return <Thumbnail url={thumbUrl} accountId={accountId} />;
}

function UnresolvedThumbnail(props: { jobId: string; accountId: string; photoId: string }) {
  return <Thumbnail url={useUploadedThumbnailUrl(props)} accountId={props.accountId} />;
}
