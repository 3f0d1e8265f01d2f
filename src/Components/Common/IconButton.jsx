import { colors, lips, radii, tones } from '@/theme';

import { Icon } from './Icon';
import { Key } from './Key';

export function IconButton({ icon, tone = 'plain', disabled, ...props }) {
  return (
    <Key
      tone={disabled ? 'muted' : tone}
      lip={lips.small}
      radius={radii.small}
      disabled={disabled}
      {...props}
    >
      <Icon name={icon} size={22} color={disabled ? colors.fieldOutline : tones[tone].ink} />
    </Key>
  );
}
