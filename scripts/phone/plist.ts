/** Checks `Info.plist`. The App Store refuses a build that links a guarded API and gives no reason. */
import { join } from 'node:path';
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

export function* plistFaults(libraries: string[]) {
  const info = readPlist('Info.plist');
  yield* reasonFaults(info, libraries);
  if (!readInApp('ios/VendorWallet.xcodeproj/project.pbxproj').includes('NSLocalNetworkUsage')) {
    yield 'A debug build must add NSLocalNetworkUsageDescription, to reach Metro.';
  }
}
