import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

/** Returns a script that calls the `run` export of `entryPath` with the global `serialisedInput`. */
export async function bundleEntry(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import './polyfills';
        import { runEntry } from './runEntry';
        import { run } from ${JSON.stringify(entryPath)};
        runEntry(run, serialisedInput);`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    target: 'es2020',
    logLevel: 'silent',
  });

  const transformed = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
  });
  if (!transformed?.code) {
    throw new Error(`Babel produced no code for entryPath ${entryPath}`);
  }
  return transformed.code;
}
