import { AppIcon } from '../../components/AppIcon';
import { useAppSelector } from '../../hooks/useAppStore';
import type { PackageRef } from '../../services/AppCatalog';
import { getPackageKey } from './appEntry';
import { selectVisibleAppsByPackage } from './appsSelectors';

export function PackageIcon({ packageRef, size }: { packageRef: PackageRef; size: number }) {
  const app = useAppSelector((state) =>
    selectVisibleAppsByPackage(state).get(getPackageKey(packageRef)),
  );
  return <AppIcon source={app} size={size} />;
}
