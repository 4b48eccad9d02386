import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { SheetRow } from './SheetRow';

type RadioRowProps = Omit<ComponentProps<typeof SheetRow>, 'role' | 'aria-checked' | 'color' | 'trailing'> & {
  isSelected: boolean;
};

/** One option of a single choice in a sheet. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <SheetRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      color={isSelected ? 'accent' : 'text'}
      trailing={isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
    />
  );
}
