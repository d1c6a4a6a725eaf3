import { PERSONAL_PROFILE_ID } from '../../src/services/AppCatalog';
import type { Links } from '../../src/services/Links';
import { ServiceError } from '../../src/services/ServiceError';
import type { Foreground, OpenedApp } from './foreground';
import { getMainActivity, type InstalledPackage, type PackageManager } from './packageManager';
import type { FakePermissions } from './permissions.fake';

const isBrowser = ({ linkPrefixes }: InstalledPackage) => linkPrefixes.includes('https://');

/** The handlers of a link are the installed apps with a matching `linkPrefixes` entry. */
export function createFakeLinks(
  packages: PackageManager,
  permissions: FakePermissions,
  foreground: Foreground,
) {
  /** Android matches intent filters case-sensitively, the scheme included. */
  function findHandlers(uri: string): InstalledPackage[] {
    return packages
      .listAvailablePackages()
      .filter(({ profileId }) => profileId === PERSONAL_PROFILE_ID)
      .filter(({ linkPrefixes }) => linkPrefixes.some((prefix) => uri.startsWith(prefix)));
  }

  function openHandler(handlers: InstalledPackage[], action: OpenedApp['action'], target: string) {
    const handler = handlers.find((candidate) => !isBrowser(candidate)) ?? handlers[0];
    if (!handler) throw new ServiceError('NOT_FOUND', `No activity handles ${action} ${target}`);
    foreground.setOpenedApp({ ...getMainActivity(handler), action, target });
  }

  const service: Links = {
    findHandlers: async (uri) =>
      findHandlers(uri).map((handler) => ({
        packageName: handler.packageName,
        isBrowser: isBrowser(handler),
      })),

    async openLink(uri, packageName) {
      const handlers = findHandlers(uri).filter(
        (handler) => packageName === undefined || handler.packageName === packageName,
      );
      openHandler(handlers, 'view', uri);
    },

    async placeCall(phoneNumber) {
      if (!permissions.controls.isGranted('calls')) {
        throw new ServiceError('PERMISSION_DENIED', 'CALL_PHONE is not granted');
      }
      openHandler(findHandlers('tel:'), 'call', phoneNumber);
    },

    openDialer: async (phoneNumber) => openHandler(findHandlers('tel:'), 'dial', phoneNumber),
  };

  return { service };
}
