import { RECIPE_TEMPLATES } from '@dev/sample-data/recipe-templates';
import { COMPLETED_COOKS } from '@dev/sample-data/sample-cooks';

import type { PhoneBundle } from './phone-bundles';

const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|test|benchmarks|scripts)\/|^\/(src|modules)\/.*\/__tests__\/|^\/node_modules\/(fflate|idb-keyval|react-native-web)\//;

/** Sentences, because a short title such as "Texas brisket" can also be a text of the app. */
const SAMPLE_TEXTS = [
  ...COMPLETED_COOKS.flatMap((cook) => cook.notes ?? []),
  ...RECIPE_TEMPLATES.flatMap((recipe) => recipe.steps),
];

/** These run for their side effects, so a bundler optimization could drop them without an error. */
const STARTUP_MODULE_PATTERNS = [
  /^\/index\.ts$/,
  /\/expo\/(src|build)\/Expo\.fx\./,
  /\/expo\/(src|build)\/winter\/runtime\.native\./,
  /\/react-native-worklets\/.*\/initializers\.native\./,
  /\/react-native-reanimated\/.*\/initializers\.native\./,
];

/** Hermes stores an ASCII string as it is, and any other as UTF-16. */
function containsText(bytecode: Buffer, text: string): boolean {
  return bytecode.includes(text) || bytecode.includes(text, 0, 'utf16le');
}

export function findBundleProblems({ bytecode, modulePaths }: PhoneBundle): string[] {
  return [
    ...modulePaths
      .filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))
      .map((modulePath) => `contains the development module ${modulePath}`),
    ...SAMPLE_TEXTS.filter((text) => containsText(bytecode, text)).map(
      (text) => `contains the sample text "${text}"`,
    ),
    ...STARTUP_MODULE_PATTERNS.filter(
      (pattern) => !modulePaths.some((modulePath) => pattern.test(modulePath)),
    ).map((pattern) => `has no module that matches ${pattern}`),
  ];
}
