import { useAnnouncement } from '../../overlays/useAnnouncement';
import { Text } from '../Text';

export function FieldError({ message, align }: { message: string; align?: 'left' | 'right' }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" align={align}>
      {message}
    </Text>
  );
}
