import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message: string; onRetry: () => void };

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
