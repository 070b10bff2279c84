import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { PAGE_PADDING } from '../../config/theme';
import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { isJobPending, type UploadJob } from '../../services/uploads/uploadJob';
import { ListCell } from '../lists/ListCell';
import { SectionHeader } from '../ui/SectionHeader';
import { FinishedJobRow } from './FinishedJobRow';
import { PendingJobRow } from './PendingJobRow';

type Row =
  { type: 'pending_header' | 'finished_header' } | { type: 'pending' | 'finished'; job: UploadJob };

const CONTENT_STYLE = { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING };

function buildSection(type: 'pending' | 'finished', jobs: UploadJob[]): Row[] {
  if (jobs.length === 0) return [];
  return [{ type: `${type}_header` }, ...jobs.map((job) => ({ type, job }))];
}

export function JobList({ jobs, header }: { jobs: UploadJob[]; header: ReactElement }) {
  const { clearSettledJobs } = useQueueActions();
  const rows = [
    ...buildSection('pending', jobs.filter(isJobPending)),
    ...buildSection('finished', jobs.filter((job) => !isJobPending(job)).reverse()),
  ];

  function renderRow({ item }: { item: Row }): ReactElement {
    switch (item.type) {
      case 'pending_header':
        return <SectionHeader title="In progress" />;
      case 'finished_header':
        return (
          <SectionHeader
            title="Done"
            action={{
              label: 'Clear',
              accessibilityLabel: 'Clear finished uploads',
              isImmediate: true,
              onPress: clearSettledJobs,
            }}
          />
        );
      case 'pending':
        return <PendingJobRow job={item.job} />;
      case 'finished':
        return <FinishedJobRow job={item.job} />;
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => ('job' in row ? row.job.id : row.type)}
      getItemType={(row) => row.type}
      // A job that finishes moves to the other section, and the list must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
