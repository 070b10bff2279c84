import { Text } from '../ui/Text';

/** The error under a row that opens a picker. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className="py-1.5">
      {message}
    </Text>
  );
}
