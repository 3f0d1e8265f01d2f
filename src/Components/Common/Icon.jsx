import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/theme';

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ size = 24, color = colors.ink, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}
