import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { ItemListScreen } from '../../features/library/ItemListScreen';
import { splitChatLink } from '../../features/shortcuts/chatTemplates';
import type { Shortcut } from '../../features/shortcuts/shortcut';
import { selectSortedShortcutItems } from '../../features/shortcuts/shortcutsSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { i18n } from '../../i18n/i18n';

function describeTarget({ type, target }: Shortcut): string {
  if (type !== 'chat') return target.replace(/^https:\/\//, '');
  const { template, input } = splitChatLink(target);
  return template === 'link' ? input : `${i18n.t(`shortcuts.templates.${template}`)} · ${input}`;
}

export function ShortcutsScreen() {
  const { t } = useTranslation();
  return (
    <ItemListScreen
      title={t('menu.shortcuts')}
      items={useAppSelector(selectSortedShortcutItems)}
      getSubtitle={({ shortcut }) => describeTarget(shortcut)}
      emptyIcon={Zap}
      emptyMessage={t('shortcuts.empty')}
      addLabel={t('shortcuts.new')}
      addRoute={{ name: 'shortcutForm', shortcutId: null }}
    />
  );
}
