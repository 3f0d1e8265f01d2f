import { AppText } from '@/Components/Common';
import { colors } from '@/theme';

export function Remark(props) {
  return <AppText variant="support" color={colors.softInk} {...props} />;
}
