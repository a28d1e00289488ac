import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';

type Platform = 'ios' | 'android';

export interface LinkedModule {
  readonly name: string;
  readonly androidDirectories: readonly string[];
}

interface AutolinkingOutput {
  resolve: { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };
  'react-native-config': { dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }> };
}

/** The iOS widget's libraries, which would add Jetpack Compose and Glance to the Android app. */
const IOS_ONLY_PACKAGES = ['@expo/ui', 'expo-widgets'];

function runAutolinking<Command extends keyof AutolinkingOutput>(
  command: Command,
  projectDirectory: string,
  platform: Platform,
): AutolinkingOutput[Command] {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(
    execFileSync(process.execPath, commandArguments, { cwd: projectDirectory, encoding: 'utf8' }),
  );
}

/** Returns the Expo modules and React Native libraries that CocoaPods or Gradle would link. */
export function listLinkedModules(projectDirectory: string, platform: Platform): LinkedModule[] {
  const { modules } = runAutolinking('resolve', projectDirectory, platform);
  const { dependencies } = runAutolinking('react-native-config', projectDirectory, platform);
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}

/** Throws unless every local module, and every dependency of the app with code for `platform`, is linked. */
export function checkLinkedModules(linkedModules: readonly LinkedModule[], platform: Platform): void {
  const { dependencies } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'));
  const nativePackageNames = Object.keys(dependencies).filter((name) =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', name, platform)),
  );
  const unlinkedNames = [
    ...nativePackageNames,
    ...readdirSync(path.join(PROJECT_DIRECTORY, 'modules')),
  ].filter((name) => !linkedModules.some((linkedModule) => linkedModule.name === name));
  assert.deepEqual(
    { platform, unlinkedNames },
    { platform, unlinkedNames: platform === 'android' ? IOS_ONLY_PACKAGES : [] },
  );
}
