import {
  PERSONAL_PROFILE_ID,
  type InstalledApp,
  type PackageEvent,
  type PackageRef,
} from '../../src/services/AppCatalog';
import { createIconUri, type GlyphName } from './appIcons';
import { createEmitter, type PhoneContext } from './PhoneContext';

export const WORK_PROFILE_ID = 10;

export interface AppDefinition {
  /** Identifies the app in the phone's controls, and is its label unless `label` is given. */
  name: string;
  label?: string;
  packageName?: string;
  profileId?: number;
  glyph?: GlyphName;
  color?: string;
  /** The label of a second launcher activity in the same package. */
  secondActivityLabel?: string;
  /** The app opens each URI that starts with one of these. */
  linkPrefixes?: string[];
  hasMonochromeIcon?: boolean;
  isSystemApp?: boolean;
  isOnSdCard?: boolean;
}

export interface InstalledPackage extends Required<Omit<AppDefinition, 'secondActivityLabel'>> {
  secondActivityLabel?: string;
  activityName: string;
  isEnabled: boolean;
}

function getDefaultPackageName(name: string): string {
  const segment = [...name.toLowerCase()].map((character) =>
    /[a-z0-9]/.test(character) ? character : `_${character.codePointAt(0)?.toString(16)}`,
  );
  return `com.example.${segment.join('').replaceAll('_20', '_')}`;
}

function createPackage(definition: AppDefinition): InstalledPackage {
  const packageName = definition.packageName ?? getDefaultPackageName(definition.name);
  return {
    label: definition.name,
    profileId: PERSONAL_PROFILE_ID,
    glyph: 'Package',
    color: '#5b6272',
    linkPrefixes: [],
    hasMonochromeIcon: true,
    isSystemApp: false,
    isOnSdCard: false,
    ...definition,
    packageName,
    activityName: `${packageName}.MainActivity`,
    isEnabled: true,
  };
}

export function toPackageRef({ profileId, packageName }: PackageRef): PackageRef {
  return { profileId, packageName };
}

export function isSamePackage(first: PackageRef, second: PackageRef): boolean {
  return first.profileId === second.profileId && first.packageName === second.packageName;
}

export function getMainActivity(installed: InstalledPackage): InstalledApp {
  const { glyph, color, profileId, packageName: name } = installed;
  const hasWorkBadge = profileId !== PERSONAL_PROFILE_ID;
  return {
    ...toPackageRef(installed),
    activityName: installed.activityName,
    label: installed.label,
    iconUri: createIconUri(name, { glyph, color, hasWorkBadge }),
    monochromeIconUri: installed.hasMonochromeIcon ? createIconUri(name, { glyph }) : null,
    isSystemApp: installed.isSystemApp,
  };
}

export function listActivities(installed: InstalledPackage): InstalledApp[] {
  const main = getMainActivity(installed);
  const { secondActivityLabel: label, packageName } = installed;
  return label ? [main, { ...main, label, activityName: `${packageName}.SecondActivity` }] : [main];
}

/** The installed packages of both profiles, which the app, link, media and widget fakes read. */
export function createPackageManager(context: PhoneContext, definitions: readonly AppDefinition[]) {
  const events = createEmitter<PackageEvent>();
  const state = context.createState('packages', {
    packages: definitions.map(createPackage),
    isSdCardMounted: true,
    isWorkProfilePaused: false,
  });

  function isAvailable(installed: InstalledPackage): boolean {
    return (
      installed.isEnabled &&
      (state.isSdCardMounted || !installed.isOnSdCard) &&
      (!state.isWorkProfilePaused || installed.profileId === PERSONAL_PROFILE_ID)
    );
  }

  function findPackage(packageRef: PackageRef): InstalledPackage | undefined {
    return state.packages.find((installed) => isSamePackage(installed, packageRef));
  }

  function findAvailablePackage(packageRef: PackageRef): InstalledPackage | undefined {
    const installed = findPackage(packageRef);
    return installed && isAvailable(installed) ? installed : undefined;
  }

  function getPackage(name: string): InstalledPackage {
    const installed = state.packages.find((candidate) => candidate.name === name);
    if (!installed) throw new Error(`No installed app has the name "${name}"`);
    return installed;
  }

  function emitPackageChanged(packageRef: PackageRef): void {
    events.emit({ type: 'packageChanged', ...toPackageRef(packageRef) });
  }

  function updatePackage(name: string, update: Partial<InstalledPackage>): void {
    const installed = getPackage(name);
    context.updateState(installed, update);
    emitPackageChanged(installed);
  }

  const controls = {
    listPackages: (): readonly InstalledPackage[] => state.packages,
    getApp: (name: string) => getMainActivity(getPackage(name)),
    isInstalled: (name: string) => state.packages.some((installed) => installed.name === name),
    isSdCardMounted: () => state.isSdCardMounted,
    isWorkProfilePaused: () => state.isWorkProfilePaused,

    installApp(definition: AppDefinition): void {
      const installed = createPackage(definition);
      const others = state.packages.filter((other) => !isSamePackage(other, installed));
      context.updateState(state, { packages: [...others, installed] });
      emitPackageChanged(installed);
    },

    updateApp: (
      name: string,
      update: Omit<AppDefinition, 'name' | 'packageName' | 'profileId'> = {},
    ) => updatePackage(name, update),

    removeApp(name: string): void {
      const removed = getPackage(name);
      context.updateState(state, { packages: state.packages.filter((other) => other !== removed) });
      events.emit({ type: 'packageRemoved', ...toPackageRef(removed) });
    },

    setAppEnabled: (name: string, isEnabled: boolean) => updatePackage(name, { isEnabled }),

    /** Replaces the launcher activity with an alias, as an app does to change its icon. */
    switchActivity(name: string): void {
      const { packageName, activityName } = getPackage(name);
      const alias = activityName.endsWith('.MainActivity') ? 'AlternateIcon' : 'MainActivity';
      updatePackage(name, { activityName: `${packageName}.${alias}` });
    },

    setSdCardMounted(isSdCardMounted: boolean): void {
      context.updateState(state, { isSdCardMounted });
      state.packages.filter(({ isOnSdCard }) => isOnSdCard).forEach(emitPackageChanged);
    },

    setWorkProfilePaused(isWorkProfilePaused: boolean): void {
      context.updateState(state, { isWorkProfilePaused });
      events.emit({ type: 'catalogChanged' });
    },

    /** Changes every label at once, as a change of the system language does. */
    relabelApps(getLabel: (name: string, index: number) => string): void {
      const packages = state.packages.map((installed, index) => ({
        ...installed,
        label: getLabel(installed.name, index),
      }));
      context.updateState(state, { packages });
      events.emit({ type: 'catalogChanged' });
    },
  };

  return {
    controls,
    subscribe: events.subscribe,
    findPackage,
    findAvailablePackage,
    getPackage,
    listAvailablePackages: () => state.packages.filter(isAvailable),
  };
}

export type PackageManager = ReturnType<typeof createPackageManager>;
