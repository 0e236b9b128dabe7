import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from 'hooks/useAnnouncement';

import { IconText } from './IconText';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <IconText
      role="alert"
      icon={CircleAlert}
      variant="caption"
      weight="medium"
      tone="danger"
    >
      {message}
    </IconText>
  );
}
