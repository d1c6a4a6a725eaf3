import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { selectIsPremium } from '../../features/premium/entitlementSlice';
import { addWidget } from '../../features/widgets/addWidgetThunks';
import { FREE_WIDGET_LIMIT } from '../../features/widgets/widgetLayout';
import {
  selectIsAddingWidget,
  selectVisibleStacks,
  selectVisibleWidgets,
} from '../../features/widgets/widgetsSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { StackEditor } from './StackEditor';
import { StackPager } from './StackPager';
import { useScrollToNewStack } from './useScrollToNewStack';

function Footer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const isAdding = useAppSelector(selectIsAddingWidget);
  const usedCount = Math.min(useAppSelector(selectVisibleWidgets).length, FREE_WIDGET_LIMIT);

  return (
    <>
      {!isPremium && usedCount > 0 && (
        <AppText size={14} color="secondaryText" align="center" maxScale={1.3}>
          {t('widgets.freeUsage', { usedCount, limit: FREE_WIDGET_LIMIT })}
        </AppText>
      )}
      <AddButton
        label={t('widgets.add')}
        isBusy={isAdding}
        onPress={() => void dispatch(addWidget(null))}
      />
    </>
  );
}

export function WidgetCenterScreen() {
  const { t } = useTranslation();
  const stacks = useAppSelector(selectVisibleStacks);
  const [listRef, handleContentSizeChange] = useScrollToNewStack(stacks);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && stacks.length === 0) setIsEditing(false);

  const editToggle = isEditing ? (
    <Button variant="link" label={t('common.done')} onPress={() => setIsEditing(false)} />
  ) : (
    <IconButton icon={Pencil} label={t('widgets.edit')} onPress={() => setIsEditing(true)} />
  );

  return (
    <Screen headerAction={stacks.length > 0 && editToggle} footer={<Footer />}>
      <ScreenList
        ref={listRef}
        onContentSizeChange={handleContentSizeChange}
        title={t('menu.widgetCenter')}
        data={stacks}
        extraData={isEditing}
        initialNumToRender={4}
        ListEmptyComponent={<EmptyState icon={LayoutGrid} message={t('widgets.empty')} />}
        renderItem={({ item: stack, index }) => (
          <>
            <StackPager stack={stack} isInteractive={!isEditing} />
            {isEditing && (
              <StackEditor
                stack={stack}
                previousId={stacks[index - 1]?.id}
                nextId={stacks[index + 1]?.id}
              />
            )}
          </>
        )}
      />
    </Screen>
  );
}
