import type { LucideIcon } from 'lucide-react-native';

import { CardSegment } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { RowWithAction } from '../../components/RowWithAction';
import type { AppEntry } from './appEntry';
import { AppRow } from './AppRow';

interface RemovableAppRowProps {
  app: AppEntry;
  index: number;
  count: number;
  removeIcon: LucideIcon;
  removeLabel: string;
  onPress?: () => void;
  onRemove: () => void;
}

/** An app of a folder or of the vault, with the button that takes it out. */
export function RemovableAppRow({
  app,
  index,
  count,
  removeIcon,
  removeLabel,
  onPress,
  onRemove,
}: RemovableAppRowProps) {
  return (
    <CardSegment index={index} count={count}>
      <RowWithAction
        action={
          <IconButton variant="quiet" icon={removeIcon} label={removeLabel} onPress={onRemove} />
        }
      >
        <AppRow app={app} onPress={onPress} />
      </RowWithAction>
    </CardSegment>
  );
}
