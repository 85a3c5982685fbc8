/** Checks `Info.plist`. The App Store refuses a build that links a guarded API and gives no reason. */
import { join } from 'node:path';
import { APP_SCHEME } from '@vendor-wallet/contract';
import plist from 'plist';
import { MODULES, readInApp, sourceIn } from './project.ts';

/** Each reason, with what in a library's source calls for it. */
const REASONS = {
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSLocationWhenInUseUsageDescription: /requestWhenInUseAuthorization/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

const ENTITLEMENTS = 'VendorWallet.entitlements';

const readPlist = (name: string) =>
  plist.parse(readInApp('ios/VendorWallet', name)) as plist.PlistObject;

function* reasonFaults(info: plist.PlistObject, libraries: string[]) {
  const sources = libraries.map(name => ({
    name,
    code: sourceIn(join(MODULES, name), /\.(m|mm|swift)$/),
  }));
  for (const [key, use] of Object.entries(REASONS)) {
    const user = sources.find(({ code }) => use.test(code));
    if (user && !info[key]) yield `${user.name} needs ${key}.`;
    if (!user && info[key]) yield `No library needs ${key}.`;
  }
  // With this key, the geolocation library asks to follow the phone in the background.
  if (info.NSLocationAlwaysUsageDescription) yield 'Remove NSLocationAlwaysUsageDescription.';
}

function* linkFaults(info: plist.PlistObject, project: string) {
  const types = (info.CFBundleURLTypes ?? []) as { CFBundleURLSchemes: string[] }[];
  if (!types.some(type => type.CFBundleURLSchemes.includes(APP_SCHEME))) {
    yield `The scheme ${APP_SCHEME} is missing.`;
  }
  const domains = readPlist(ENTITLEMENTS)['com.apple.developer.associated-domains'];
  if (String(domains) !== 'applinks:$(APP_LINK_HOST)') {
    yield `${ENTITLEMENTS} must claim the links of APP_LINK_HOST.`;
  }
  for (const setting of ['APP_LINK_HOST', 'CODE_SIGN_ENTITLEMENTS']) {
    if (!project.includes(`${setting} = `)) yield `The Xcode project must set ${setting}.`;
  }
}

export function* plistFaults(libraries: string[]) {
  const info = readPlist('Info.plist');
  const project = readInApp('ios/VendorWallet.xcodeproj/project.pbxproj');
  yield* reasonFaults(info, libraries);
  yield* linkFaults(info, project);
  if (!project.includes('NSLocalNetworkUsageDescription')) {
    yield 'A debug build must add NSLocalNetworkUsageDescription, to reach Metro.';
  }
}
