import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PACKAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules', 'expo-widgets');

/** Builds the iOS extension's JavaScript runtime with the script that Xcode runs. */
function buildRuntimeSource() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'emberlog-widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const scriptPath = path.join(PACKAGE_DIRECTORY, 'scripts', 'build-bundle.mjs');
  try {
    execFileSync(process.execPath, [scriptPath, PROJECT_DIRECTORY, 'ios', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns a function that renders a compiled layout as `WidgetsJSRuntime.swift` does. */
export function setUpWidgetRuntime() {
  const context = vm.createContext();
  beforeAll(() => {
    vm.runInContext(buildRuntimeSource(), context);
  }, 300_000);

  return (layoutSource, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

/** Returns `node` and its descendants in drawing order. */
export function listNodes(node) {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  return node?.props === undefined ? [] : [node, ...listNodes(node.props.children)];
}

export function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text || []);
}

export function listModifiers(node, type) {
  const modifiers = listNodes(node).flatMap(({ props }) => props.modifiers ?? []);
  return modifiers.filter(({ $type }) => $type === type);
}

/** Returns the view types that the extension's Swift renderer would not draw. */
export function listUnsupportedViews(node) {
  const rendererPath = path.join(PACKAGE_DIRECTORY, 'ios', 'Widgets', 'ViewRenderer.swift');
  const rendererSource = readFileSync(rendererPath, 'utf8');
  const viewTypes = listNodes(node).map(({ type }) => type);
  return viewTypes.filter((type) => !rendererSource.includes(`case "${type}":`));
}
