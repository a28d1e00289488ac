import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '@/services/device/widgets/widgetNames';
import { TEXT_STYLES } from '@/theme/typography';

import { checkLinkedModules, type LinkedModule, listLinkedModules } from './autolinking';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PROJECT = {
  permissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ],
  schemes: ['starwend'],
  orientation: 'portrait',
  activityProperties: ['android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY'],
  overscrollColor: '@android:color/black',
  rippleColor: '@android:color/transparent',
  providers: [
    { name: 'com.reactnativeandroidwidget.RNWidgetImageProvider', isRemoved: true },
    { name: 'app.starwend.widget.WidgetImageProvider', isRemoved: false },
  ],
  widgetSourceFiles: [...ANDROID_WIDGET_NAMES, 'WidgetImageProvider'].map((name) => `${name}.java`).sort(),
  widgetReceivers: ANDROID_WIDGET_NAMES.map((name) => `.widget.${name}`),
  widgetFonts: ['Ionicons.ttf', `${TEXT_STYLES.heading.fontFamily}.ttf`],
};

/** Returns the attributes of each `tagName` child. Expo's manifest types omit `provider` and `property`. */
function listChildAttributes(element: object, tagName: string): Record<string, string>[] {
  const children: { $: Record<string, string> }[] = Reflect.get(element, tagName) ?? [];
  return children.map(({ $ }) => $);
}

async function readThemeValue(appDirectory: string, name: string): Promise<string | undefined> {
  const { getAppThemeGroup, getStylesGroupAsObject, readStylesXMLAsync } = AndroidConfig.Styles;
  const styles = await readStylesXMLAsync({
    path: path.join(appDirectory, 'src/main/res/values/styles.xml'),
  });
  return getStylesGroupAsObject(styles, getAppThemeGroup())?.[name];
}

/** Merges the permissions as Gradle does. The manifests of Maven dependencies are not available offline. */
async function listMergedPermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest,
  linkedModules: readonly LinkedModule[],
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    linkedModules
      .flatMap(({ androidDirectories }) => androidDirectories)
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

/** Rejects with the differences between the generated Android project and the expected one. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  const linkedModules = listLinkedModules(projectDirectory, 'android');
  const application = getMainApplicationOrThrow(manifest);
  const activity = getMainActivityOrThrow(manifest);
  checkLinkedModules(linkedModules, 'android');
  assert.deepEqual(
    {
      permissions: await listMergedPermissions(manifest, linkedModules),
      schemes: AndroidConfig.Scheme.getSchemesFromManifest(manifest),
      orientation: activity.$['android:screenOrientation'],
      activityProperties: listChildAttributes(activity, 'property').map(
        (property) => property['android:name'],
      ),
      overscrollColor: await readThemeValue(appDirectory, 'android:colorEdgeEffect'),
      rippleColor: await readThemeValue(appDirectory, 'colorControlHighlight'),
      providers: listChildAttributes(application, 'provider').map((provider) => ({
        name: provider['android:name'],
        isRemoved: provider['tools:node'] === 'remove',
      })),
      widgetSourceFiles: readdirSync(path.join(appDirectory, 'src/main/java/app/starwend/widget')).sort(),
      widgetReceivers: application.receiver?.map(({ $ }) => $['android:name']),
      widgetFonts: readdirSync(path.join(appDirectory, 'src/main/assets/fonts')).sort(),
    },
    EXPECTED_PROJECT,
  );
}
