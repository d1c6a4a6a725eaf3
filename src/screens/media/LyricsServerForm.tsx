import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { selectLyricsServerUrl } from '../../features/media/mediaSelectors';
import {
  saveLyricsServer,
  testLyricsServer,
  type ConnectionResult,
} from '../../features/media/mediaThunks';
import { parseServerUrl } from '../../features/media/parseServerUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const RESULT_TONES = {
  connected: 'success',
  removed: 'success',
  unreachable: 'warning',
  incompatible: 'warning',
} as const;

type FormStatus = 'editing' | 'invalid' | 'testing' | 'removed' | ConnectionResult;

export function LyricsServerForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedUrl = useAppSelector(selectLyricsServerUrl);
  const [text, setText] = useState(savedUrl);
  const [status, setStatus] = useState<FormStatus>('editing');
  const { serverUrl, error } = parseServerUrl(text);
  const isChanged = serverUrl !== savedUrl;
  useDiscardGuard(isChanged);

  const handleChange = (newText: string) => {
    setText(newText);
    setStatus('editing');
  };

  const handleSubmit = async () => {
    if (error) return setStatus('invalid');
    setText(serverUrl);
    setStatus('testing');
    await dispatch(saveLyricsServer(serverUrl));
    const result = serverUrl === '' ? 'removed' : await dispatch(testLyricsServer(serverUrl));
    // A result for an address that has been edited since would mislead.
    setStatus((currentStatus) => (currentStatus === 'testing' ? result : currentStatus));
  };

  const getSubmitLabel = () => {
    if (!isChanged) return t('media.server.test');
    return serverUrl === '' ? t('media.server.remove') : t('media.server.saveAndTest');
  };
  const hasResult = status !== 'editing' && status !== 'invalid' && status !== 'testing';

  return (
    <Stack top="xl" gap="xs">
      <TextField
        label={t('media.server.label')}
        placeholder="https://"
        value={text}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        errorMessage={error && status === 'invalid' ? t(`media.server.${error}`) : undefined}
        onChangeText={handleChange}
        onSubmitEditing={() => void handleSubmit()}
      />
      {hasResult && (
        <InlineMessage tone={RESULT_TONES[status]} text={t(`media.server.${status}`)} />
      )}
      <InlineMessage tone="info" text={t('media.server.privacy')} />
      <Stack top="md">
        <Button
          variant={isChanged ? 'primary' : 'secondary'}
          label={getSubmitLabel()}
          isDisabled={!isChanged && savedUrl === ''}
          isBusy={status === 'testing'}
          onPress={() => void handleSubmit()}
        />
      </Stack>
    </Stack>
  );
}
