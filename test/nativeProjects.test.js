import { existsSync, readFileSync } from 'node:fs';
import { FONTS } from '../src/constants/theme.js';

test.each(Object.values(FONTS))('the font %s is in assets/fonts', fontName => {
  expect(existsSync(`assets/fonts/${fontName}.ttf`)).toBe(true);
});

test.each(Object.values(FONTS))('the Xcode target copies the font %s', fontName => {
  expect(readFileSync('ios/Piecewise.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `${fontName}.ttf in Resources`,
  );
});

test.each([...Object.values(FONTS), 'MaterialDesignIcons'])('Info.plist registers the font %s', fontName => {
  expect(readFileSync('ios/Piecewise/Info.plist', 'utf8')).toContain(`<string>${fontName}.ttf</string>`);
});
