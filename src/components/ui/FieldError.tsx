import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

type FieldErrorProps = { message?: string; className?: string };

/** The error under a field, or under a row that opens a picker. */
export function FieldError({ message, className = 'py-1.5' }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className={className}>
      {message}
    </Text>
  );
}
