import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '../../../ui/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={24}
      color={isSelected ? 'accent' : 'secondaryText'}
    />
  );
}
