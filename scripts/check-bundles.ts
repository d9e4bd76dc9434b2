import { findBundleProblems } from './bundle-problems';
import { PLATFORMS, readPhoneBundle } from './phone-bundles';

// Checks the output of `expo export --platform ios --platform android --source-maps`.
const [exportDirectory = 'dist/phones'] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const bundle = readPhoneBundle(exportDirectory, platform);
  const problems = findBundleProblems(bundle);
  console.log(`${platform}: ${bundle.bytecode.length} bytes, ${bundle.modulePaths.length} modules`);
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
