// Runs every step of a phone release build that needs no Android SDK or Xcode.
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const {
  findPartlyLinkedLibraries,
  findUnshippedSources,
  PLATFORMS,
} = require('./releaseChecks');

const PROJECT_ROOT = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'release');
const HERMESC_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName, file) =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), file);

/** Resolves to the command's output, which is printed only if the command fails. */
const runCommand = (command, args) =>
  promisify(execFile)(command, args, {
    cwd: PROJECT_ROOT,
    maxBuffer: Infinity,
  });

const runReactNativeScript = (script, args) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', script),
    ...args,
  ]);

const assertEmpty = (names, problem) => {
  if (names.length > 0) {
    throw new Error(`${problem}: ${names.join(', ')}`);
  }
};

const checkAutolinking = async () => {
  const { stdout } = await runReactNativeScript('cli.js', ['config']);
  const { project, dependencies } = JSON.parse(stdout);
  assertEmpty(
    PLATFORMS.filter(platform => !project[platform]),
    'Autolinking found no native project for',
  );
  assertEmpty(
    findPartlyLinkedLibraries(dependencies),
    'Not autolinked on both platforms',
  );
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
};

const runCodegen = async () => {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
    // Otherwise React Native's own artifacts are written into node_modules.
    '--forceOutputPath',
  ]);
  console.log('Codegen: passed');
};

const buildBundle = async platform => {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundleFile = path.join(directory, 'main.jsbundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(directory, 'main.hbc');
  fs.mkdirSync(directory, { recursive: true });

  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes does its own optimisation.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${directory}`,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapFile, 'utf8'));
  assertEmpty(
    findUnshippedSources(sources, PROJECT_ROOT),
    `The ${platform} bundle contains files that must not ship`,
  );

  await runCommand(
    resolvePackageFile('hermes-compiler', HERMESC_BY_HOST[process.platform]),
    ['-emit-binary', '-O', '-w', `-out=${bytecodeFile}`, bundleFile],
  );
  const sizeMegabytes = (fs.statSync(bytecodeFile).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_ROOT, bytecodeFile)}: ${sources.length} modules, ${sizeMegabytes} MB`,
  );
};

const reportFailure = error => {
  console.error(`${error.stdout ?? ''}${error.message}`);
  process.exitCode = 1;
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
// The steps run concurrently: hermesc uses one core, as does Metro on a two-core machine.
const steps = [checkAutolinking(), runCodegen(), ...PLATFORMS.map(buildBundle)];
steps.forEach(step => step.catch(reportFailure));
