/** Checks Android's manifest, as it will be once the libraries' own are merged into it. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { APP_PATH, APP_SCHEME } from '@vendor-wallet/contract';
import { XMLParser } from 'fast-xml-parser';
import { APP, MODULES, namesIn, readInApp, sourceIn } from './project.ts';

/** All that the built app asks for. A library that brings another fails the check. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The libraries' code names these for features that the app does not use. */
const UNUSED_PERMISSIONS = ['RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE', 'WRITE_SETTINGS'];

const FOREGROUND_SERVICE = 'app.notifee.core.ForegroundService';
const SUBTYPE = 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE';

/** An element's attributes, by their names without a prefix, and its children by tag. */
interface Element {
  $?: Record<string, string | undefined>;
  [tag: string]: Element[] | Element['$'];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const within = (parents: Element[], ...tags: string[]): Element[] =>
  tags.reduce((found, tag) => found.flatMap(parent => (parent[tag] ?? []) as Element[]), parents);

const named = (elements: Element[], name: string) => elements.find(({ $ }) => $?.name === name);

function manifestIn(folder: string): Element[] {
  const file = join(folder, 'src/main/AndroidManifest.xml');
  return existsSync(file) ? within([parser.parse(readFileSync(file, 'utf8'))], 'manifest') : [];
}

function mergedPermissions(manifests: Element[]) {
  const entries = within(manifests, 'uses-permission').map(({ $ }) => ({
    name: String($?.name).replace('android.permission.', ''),
    isRemoved: $?.node === 'remove',
  }));
  const removed = entries.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  return new Set(entries.map(({ name }) => name).filter(name => !removed.includes(name)));
}

function* permissionFaults(merged: Set<string>, folders: Map<string, string>) {
  for (const name of PERMISSIONS) {
    if (!merged.has(name)) yield `The permission ${name} is missing.`;
  }
  for (const name of merged) {
    if (!PERMISSIONS.includes(name)) yield `Remove the permission ${name}, or list it as needed.`;
  }
  for (const [library, folder] of folders) {
    const code = sourceIn(join(folder, 'src/main'), /\.(java|kt)$/);
    for (const name of namesIn(code, /Manifest\.permission\.(\w+)/g)) {
      if (!merged.has(name) && !UNUSED_PERMISSIONS.includes(name)) {
        yield `${library} uses the permission ${name}. Declare it, or list it as unused.`;
      }
    }
  }
}

function* serviceFaults(own: Element[], ofLibraries: Element[]) {
  const serviceIn = (manifests: Element[]) =>
    named(within(manifests, 'application', 'service'), FOREGROUND_SERVICE);
  const service = serviceIn(own) ?? {};
  const original = serviceIn(ofLibraries);
  if (!original) yield `No library has ${FOREGROUND_SERVICE}.`;
  // Android 14 throws at the start of a service with no type.
  if (service.$?.foregroundServiceType !== 'specialUse') {
    yield `${FOREGROUND_SERVICE} needs the type specialUse.`;
  }
  if (original?.$?.foregroundServiceType && !service.$?.replace) {
    yield `${FOREGROUND_SERVICE} needs tools:replace, as its library gives it a type.`;
  }
  if (!named(within([service], 'property'), SUBTYPE)?.$?.value) {
    yield `${FOREGROUND_SERVICE} needs the property ${SUBTYPE}.`;
  }
}

/** The filters through which a browser or a mail app can open this one. */
function* linkFaults(own: Element[]) {
  const filters = within(own, 'application', 'activity', 'intent-filter')
    .filter(filter => named(within([filter], 'category'), 'android.intent.category.BROWSABLE'))
    .map(filter => Object.assign({ ...filter.$ }, ...within([filter], 'data').map(({ $ }) => $)));
  const wanted = [
    { scheme: APP_SCHEME },
    {
      autoVerify: 'true',
      scheme: 'https',
      host: '${appLinkHost}',
      path: APP_PATH,
      pathPrefix: `${APP_PATH}/`,
    },
  ];
  if (!isDeepStrictEqual(filters, wanted)) yield `Links must match ${JSON.stringify(wanted)}.`;
  if (!readInApp('android/app/build.gradle').includes('manifestPlaceholders.appLinkHost')) {
    yield 'build.gradle must set the placeholder appLinkHost.';
  }
}

export function* manifestFaults(libraries: string[]) {
  const folders = new Map(libraries.map(name => [name, join(MODULES, name, 'android')]));
  const own = manifestIn(join(APP, 'android/app'));
  const ofLibraries = [...folders.values()].flatMap(manifestIn);
  yield* permissionFaults(mergedPermissions([...own, ...ofLibraries]), folders);
  yield* serviceFaults(own, ofLibraries);
  yield* linkFaults(own);
}
