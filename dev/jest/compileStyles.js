const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the Tailwind classes as Metro does, so that `toHaveStyle` sees them. */
module.exports = function compileStyles({ rootDir }) {
  const css = execFileSync(
    path.join(rootDir, 'node_modules/.bin/tailwindcss'),
    ['-i', 'global.css'],
    {
      cwd: rootDir,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  mkdirSync(path.join(rootDir, '.cache'), { recursive: true });
  writeFileSync(path.join(rootDir, '.cache/jest-styles.json'), JSON.stringify(styles));
};
