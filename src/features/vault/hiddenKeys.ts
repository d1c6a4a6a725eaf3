import { PERSONAL_PROFILE_ID, type PackageRef } from '../../services/AppCatalog';
import { getPackageKey } from '../apps/appEntry';

/** Stands for every profile but the personal one. Profile ids differ between phones, so a restore uses it. */
export const ANY_WORK_PROFILE_ID = -1;

export type PackagePredicate = (packageRef: PackageRef) => boolean;

/** The keys of the hidden set that hide `packageRef`. */
export function getHidingKeys(packageRef: PackageRef): string[] {
  const key = getPackageKey(packageRef);
  return packageRef.profileId === PERSONAL_PROFILE_ID
    ? [key]
    : [key, getPackageKey({ ...packageRef, profileId: ANY_WORK_PROFILE_ID })];
}

export function parsePackageKey(key: string): PackageRef {
  const [profileId, packageName = ''] = key.split(':');
  return { profileId: Number(profileId), packageName };
}

/** A null `hiddenKeys` means that the set could not be read, so any package might be in it. */
export function createHiddenPredicate(hiddenKeys: readonly string[] | null): PackagePredicate {
  if (hiddenKeys === null) return () => true;
  const keys = new Set(hiddenKeys);
  return (packageRef) => getHidingKeys(packageRef).some((key) => keys.has(key));
}
