import Plus from 'lucide-react-native/icons/plus';

import { Button } from './Button';

interface AddButtonProps {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function AddButton(props: AddButtonProps) {
  return <Button variant="dashed" icon={Plus} {...props} />;
}
