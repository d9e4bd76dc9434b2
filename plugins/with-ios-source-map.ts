import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const EXPORT_LINE = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/** Hermes keeps its debug information in the bytecode unless the build writes a source map. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      const hasLine = readFileSync(filePath, 'utf8').includes(EXPORT_LINE);
      if (!hasLine) appendFileSync(filePath, `\n${EXPORT_LINE}\n`);
      return modConfig;
    },
  ]);

export default withIosSourceMap;
