import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
}

export function RadioRow({ isChecked, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={<CheckCircle isChecked={isChecked} />}
    />
  );
}
