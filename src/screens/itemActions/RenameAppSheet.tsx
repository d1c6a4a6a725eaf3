import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { getAppName, MAX_ALIAS_LENGTH } from '../../features/apps/appEntry';
import { updateAppPreferences } from '../../features/apps/appsThunks';
import { CodeBadge } from '../../features/library/CodeBadge';
import { selectVisibleApp } from '../../features/library/librarySelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';

export function RenameAppSheet({ appId }: { appId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const app = useAppSelector((state) => selectVisibleApp(state, appId));
  if (!app) return <SelfClosingLayer />;

  const saveName = async (name: string) => {
    const alias = name === app.label ? null : name;
    if (await dispatch(updateAppPreferences(appId, { alias }))) close();
  };

  return (
    <TextPromptSheet
      title={t('common.rename')}
      fieldLabel={t('common.name')}
      initialText={getAppName(app)}
      maxLength={MAX_ALIAS_LENGTH}
      renderTrailing={(text) => <CodeBadge label={text} />}
      onSubmit={saveName}
    >
      {app.alias !== null && (
        <Button
          variant="link"
          label={t('itemActions.restoreName', { name: app.label })}
          onPress={() => void saveName(app.label)}
        />
      )}
    </TextPromptSheet>
  );
}
