import { useDevice } from '../../context/ServicesContext';
import type { UploadJob } from '../../services/uploads/uploadJob';

export function useStagedFileUri(job: UploadJob): string {
  return useDevice().fileSystem.getUri(job.localPath);
}
