import { Share } from 'react-native';

/** Opens the system's share sheet. Android takes a mail subject from `title`, iOS from `subject`. */
export const shareText = ({ title, message }) =>
  Share.share({ title, message }, { subject: title });
