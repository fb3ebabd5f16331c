// Compiles the Android and iOS Hermes bundles, which catches an import that only a browser accepts.
import path from 'node:path';
import { CACHE, runCommand } from '../dev/environment';
import { runTool } from '../dev/tools';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'android', '--platform', 'ios'];

runCommand(() =>
  runTool('expo', ['export', ...platforms, ...bytecode, '--output-dir', path.join(CACHE, 'phone')]),
);
