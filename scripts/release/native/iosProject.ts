import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { IOS_WIDGET_NAME } from '@/services/device/widgets/widgetNames';

import { checkLinkedModules, listLinkedModules } from './autolinking';

const APP_TARGET = 'Starwend';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_GROUP = 'group.app.starwend';
const ENTITLEMENTS = { 'com.apple.security.application-groups': [APP_GROUP] };

const EXPECTED_PROJECT = {
  targets: [
    { name: APP_TARGET, productType: 'com.apple.product-type.application' },
    { name: WIDGET_TARGET, productType: 'com.apple.product-type.app-extension' },
  ].map((target) => ({ ...target, entitlements: ENTITLEMENTS, widgetAppGroup: APP_GROUP })),
  widgetSourceFiles: [`${IOS_WIDGET_NAME}.swift`, 'index.swift'],
  schemes: ['starwend', 'app.starwend'],
  usageDescriptionKeys: [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  keysWithDefaultDescription: [],
  backgroundModes: undefined,
  supportsLiveActivities: undefined,
  requiresFullScreen: true,
  isStorageExcludedFromBackup: false,
  isTracking: false,
};

function readPlist(...pathSegments: string[]) {
  // The parser's objects have no prototype, which a strict comparison would report.
  return structuredClone(plist.parse(readFileSync(path.join(...pathSegments), 'utf8')));
}

function listTargets(projectDirectory: string) {
  const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
  return IOSConfig.Target.getNativeTargets(getPbxproj(projectDirectory)).map(([, target]) => {
    const name = unquote(target.name);
    return {
      name,
      productType: unquote(target.productType),
      entitlements: readPlist(projectDirectory, 'ios', name, `${name}.entitlements`),
      widgetAppGroup: readPlist(projectDirectory, 'ios', name, 'Info.plist').ExpoWidgetsAppGroupIdentifier,
    };
  });
}

/** Throws the differences between the generated Xcode project and the expected one. */
export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const infoPlist = readPlist(iosDirectory, APP_TARGET, 'Info.plist');
  const usageDescriptionKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  checkLinkedModules(listLinkedModules(projectDirectory, 'ios'), 'ios');
  assert.deepEqual(
    {
      targets: listTargets(projectDirectory),
      widgetSourceFiles: readdirSync(path.join(iosDirectory, WIDGET_TARGET))
        .filter((name) => name.endsWith('.swift'))
        .sort(),
      schemes: IOSConfig.Scheme.getSchemesFromPlist(infoPlist),
      usageDescriptionKeys,
      keysWithDefaultDescription: usageDescriptionKeys.filter((key) =>
        infoPlist[key].includes('$(PRODUCT_NAME)'),
      ),
      backgroundModes: infoPlist.UIBackgroundModes,
      supportsLiveActivities: infoPlist.NSSupportsLiveActivities,
      requiresFullScreen: infoPlist.UIRequiresFullScreen,
      isStorageExcludedFromBackup: infoPlist.RCTAsyncStorageExcludeFromBackup,
      isTracking: readPlist(iosDirectory, APP_TARGET, 'PrivacyInfo.xcprivacy').NSPrivacyTracking,
    },
    EXPECTED_PROJECT,
  );
}
