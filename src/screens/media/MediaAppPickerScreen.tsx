import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPicker } from '../../features/apps/AppPicker';
import { selectSortedVisibleApps } from '../../features/apps/appsSelectors';
import { selectMediaAllowList } from '../../features/media/mediaSelectors';
import { mediaAppToggled } from '../../features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';

export function MediaAppPickerScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const visibleApps = useAppSelector(selectSortedVisibleApps);
  const allowList = useAppSelector(selectMediaAllowList);
  // Android exposes only the media sessions of the launcher's own profile.
  const apps = useMemo(
    () => visibleApps.filter(({ profileId }) => profileId === PERSONAL_PROFILE_ID),
    [visibleApps],
  );

  return (
    <AppPicker
      title={t('media.filter.addApps')}
      apps={apps}
      isChecked={({ packageName }) => allowList.includes(packageName)}
      onChange={({ packageName }, isAllowed) =>
        dispatch(mediaAppToggled({ packageName, isAllowed }))
      }
    />
  );
}
