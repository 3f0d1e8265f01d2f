import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/theme';

import { useMirror } from './Direction';

const POINTS_ALONG_THE_LINE = /-(back|forward|undo)$|^play$/;

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = colors.ink, style, ...props }) {
  const mirror = useMirror();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[POINTS_ALONG_THE_LINE.test(name) && mirror, style]}
      {...props}
    />
  );
}
