import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import type { LinkHandler } from '../../services/Links';
import type { PackagePredicate } from '../vault/hiddenKeys';

export type LinkType = 'chat' | 'web';

export interface LinkRouting {
  /** The visible packages that may open the link, best first. A browser is not a chat app. */
  candidatePackages: string[];
  /** True when a package that could open the link as `type` is hidden. */
  hasHiddenCandidate: boolean;
  /** True when Android's own resolution can neither show a hidden app nor bypass the chat app. */
  canSystemResolve: boolean;
}

export function getLinkRouting(
  type: LinkType,
  handlers: readonly LinkHandler[],
  isPackageHidden: PackagePredicate,
): LinkRouting {
  const isHidden = ({ packageName }: LinkHandler) =>
    isPackageHidden({ profileId: PERSONAL_PROFILE_ID, packageName });
  const candidates = handlers.filter(({ isBrowser }) => type === 'web' || !isBrowser);
  const visibleCandidates = candidates.filter((handler) => !isHidden(handler));
  return {
    candidatePackages: visibleCandidates.map(({ packageName }) => packageName),
    hasHiddenCandidate: visibleCandidates.length < candidates.length,
    canSystemResolve: !handlers.some(isHidden) && (type === 'web' || candidates.length > 1),
  };
}
