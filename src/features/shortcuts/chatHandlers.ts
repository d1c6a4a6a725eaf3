import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import type { LinkHandler } from '../../services/Links';
import type { PackagePredicate } from '../vault/hiddenKeys';

/** The chat apps among `handlers`, split by vault membership. A browser is not a chat app. */
export function partitionChatHandlers(
  handlers: readonly LinkHandler[],
  isPackageHidden: PackagePredicate,
) {
  const packageNames = handlers.filter(({ isBrowser }) => !isBrowser).map((app) => app.packageName);
  const isHidden = (packageName: string) =>
    isPackageHidden({ profileId: PERSONAL_PROFILE_ID, packageName });
  return {
    visiblePackages: packageNames.filter((packageName) => !isHidden(packageName)),
    hiddenPackages: packageNames.filter(isHidden),
  };
}
