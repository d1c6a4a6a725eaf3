import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
  // A test's result applies only if the text was not edited while it ran.
  const editCount = useRef(0);
  const { serverUrl, error } = parseServerUrl(text);
  const isChanged = serverUrl !== savedUrl;
  const canSubmit = isChanged || savedUrl !== '';
  useDiscardGuard(isChanged);

  const handleChange = (newText: string) => {
    editCount.current += 1;
    setText(newText);
    setStatus('editing');
  };

  const handleSubmit = async () => {
    if (!canSubmit || status === 'testing') return;
    if (error) return setStatus('invalid');
    // The result's message would push the button behind the keyboard.
    Keyboard.dismiss();
    const submittedEditCount = editCount.current;
    setText(serverUrl);
    setStatus('testing');
    await dispatch(saveLyricsServer(serverUrl));
    const result = serverUrl === '' ? 'removed' : await dispatch(testLyricsServer(serverUrl));
    if (editCount.current === submittedEditCount) setStatus(result);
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
          isDisabled={!canSubmit}
          isBusy={status === 'testing'}
          onPress={() => void handleSubmit()}
        />
      </Stack>
    </Stack>
  );
}
