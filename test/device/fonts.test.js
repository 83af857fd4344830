import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const resolveProjectFile = file => new URL(`../../${file}`, import.meta.url);

const listFontsIn = (file, pattern) => {
  const matches = readFileSync(resolveProjectFile(file), 'utf8').match(pattern);
  return new Set(matches);
};

// Android copies the whole directory, but iOS must name each font twice.
const THEME_FONTS = readdirSync(resolveProjectFile('src/Themes/fonts')).filter(
  file => file.endsWith('.ttf'),
);

test('the Xcode project copies every theme font', () => {
  assert.deepEqual(
    listFontsIn(
      'ios/Kelpie.xcodeproj/project.pbxproj',
      /[\w-]+\.ttf(?= in Resources)/g,
    ),
    new Set(THEME_FONTS),
  );
});

test('Info.plist registers every theme font and the icon font', () => {
  assert.deepEqual(
    listFontsIn('ios/Kelpie/Info.plist', /[\w-]+\.ttf/g),
    new Set([...THEME_FONTS, 'MaterialDesignIcons.ttf']),
  );
});
