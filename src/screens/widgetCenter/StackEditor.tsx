import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowWithAction } from '../../components/RowWithAction';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PackageIcon } from '../../features/apps/PackageIcon';
import { addWidget } from '../../features/widgets/addWidgetThunks';
import {
  HEIGHT_PRESETS,
  mergeStacks,
  setStackHeight,
  swapStacks,
  type WidgetSlot,
  type WidgetStack,
} from '../../features/widgets/widgetLayout';
import { editStacks, removeWidget, unstackWidget } from '../../features/widgets/widgetsThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';

function WidgetRow({ widget, isStacked }: { widget: WidgetSlot; isStacked: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = widget.label;

  return (
    <RowWithAction
      action={
        <>
          {isStacked && (
            <IconButton
              variant="quiet"
              icon={Ungroup}
              label={t('widgets.unstack', { name })}
              onPress={() => void dispatch(unstackWidget(widget.id))}
            />
          )}
          <IconButton
            variant="danger"
            icon={Trash2}
            label={t('widgets.removeNamed', { name })}
            onPress={() => void dispatch(removeWidget(widget))}
          />
        </>
      }
    >
      <ListRow title={name} maxLines={1} leading={<PackageIcon packageRef={widget} size={22} />} />
    </RowWithAction>
  );
}

interface StackEditorProps {
  stack: WidgetStack;
  /** The visible stacks above and below this one. */
  previousId: string | undefined;
  nextId: string | undefined;
}

export function StackEditor({ stack, previousId, nextId }: StackEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = stack.widgets.map(({ label }) => label).join(', ');
  const applyEdit = (edit: Parameters<typeof editStacks>[0]) => void dispatch(editStacks(edit));
  const swapWithStack = (otherId = stack.id) =>
    applyEdit((stacks) => swapStacks(stacks, stack.id, otherId));

  return (
    <View style={styles.editor}>
      <Card>
        <View style={styles.toolbar}>
          <View style={styles.heights}>
            <SegmentedControl
              label={t('widgets.height', { name })}
              segments={HEIGHT_PRESETS.map((value) => ({
                value,
                label: value,
                spokenLabel: t(`common.sizes.${value}`),
              }))}
              value={stack.heightPreset}
              onChange={(preset) => applyEdit((stacks) => setStackHeight(stacks, stack.id, preset))}
            />
          </View>
          <IconButton
            icon={ArrowUp}
            label={t('widgets.moveUp', { name })}
            isDisabled={!previousId}
            onPress={() => swapWithStack(previousId)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('widgets.moveDown', { name })}
            isDisabled={!nextId}
            onPress={() => swapWithStack(nextId)}
          />
        </View>
        {stack.widgets.map((widget) => (
          <WidgetRow key={widget.id} widget={widget} isStacked={stack.widgets.length > 1} />
        ))}
        <ListRow
          icon={Plus}
          title={t('widgets.addToStack')}
          onPress={() => void dispatch(addWidget(stack.id))}
        />
        {previousId && (
          <ListRow
            icon={Layers}
            title={t('widgets.stackWithPrevious')}
            onPress={() => applyEdit((stacks) => mergeStacks(stacks, stack.id, previousId))}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { marginBottom: SPACING.xxl },
  toolbar: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  heights: { flex: 1 },
});
