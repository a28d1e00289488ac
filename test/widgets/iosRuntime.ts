import { execFileSync } from 'node:child_process';
import path from 'node:path';
import vm from 'node:vm';

import type { WidgetEnvironment } from 'expo-widgets';

export interface SwiftUiNode {
  readonly type: string;
  readonly props: {
    readonly text?: string;
    readonly systemName?: string;
    readonly modifiers?: readonly ({ $type: string } & Record<string, unknown>)[];
    readonly children?: SwiftUiNode | (SwiftUiNode | null)[];
  };
}

/** The module substitutions of the library's metro.config.js. */
const STUB_FILES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

function bundleModule(fileName: string): string {
  const externalNames = [...Object.keys(STUB_FILES), 'react-native-*'];
  return execFileSync(
    require.resolve('esbuild/bin/esbuild'),
    [
      fileName,
      '--bundle',
      '--format=cjs',
      '--jsx=automatic',
      '--tsconfig-raw={}',
      '--log-level=error',
      ...externalNames.map((name) => `--external:${name}`),
    ],
    { cwd: path.dirname(require.resolve('expo-widgets/bundle/index.ts')), encoding: 'utf8' },
  );
}

/** Loads the script of the widget extension into an empty context, and evaluates `layout` as the extension does. */
export function createIosRuntime(layout: unknown) {
  const context = vm.createContext();
  const stubs = new Map<string, unknown>();

  function loadModule(fileName: string): unknown {
    const loadedModule = { exports: {} };
    const initializeModule = vm.runInContext(
      `(function (module, require) {${bundleModule(fileName)}})`,
      context,
    );
    initializeModule(loadedModule, (name: string) => stubs.get(name) ?? {});
    return loadedModule.exports;
  }

  for (const [name, fileName] of Object.entries(STUB_FILES)) stubs.set(name, loadModule(fileName));
  loadModule('index.ts');
  context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);

  return {
    /** Returns the root and its descendants, depth first. */
    renderNodes: (props: object, environment: Partial<WidgetEnvironment>) =>
      flattenNodes(context.__expoWidgetRender(props, environment)),
  };
}

function flattenNodes(node: SwiftUiNode | null | undefined): SwiftUiNode[] {
  return node ? [node, ...[node.props.children].flat().flatMap(flattenNodes)] : [];
}
