// Compiles the Android and iOS Hermes bundles, which catches an import that only a browser accepts.
import path from 'node:path';
import { CACHE, runCommand } from '../dev/environment';
import { runTool } from '../dev/tools';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'android', '--platform', 'ios'];
// These bundles are never installed, so any address will do.
const env = { EXPO_PUBLIC_API_URL: 'https://caplamp.mine.example' };

runCommand(() =>
  runTool('expo', ['export', ...platforms, ...bytecode, '--output-dir', path.join(CACHE, 'phone')], { env }),
);
