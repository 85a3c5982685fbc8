/** Draws the app's mark, a wallet under a stall's awning, into both native projects and the browser app. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_ICONS } from '@vendor-wallet/contract';
import sharp from 'sharp';

const ANDROID = join(import.meta.dirname, '../app/android/app/src/main/res');
const IOS = join(import.meta.dirname, '../app/ios/VendorWallet/Images.xcassets');
const WEB = join(import.meta.dirname, '../app/web/public');
const NAVY = '#2A2C40';
const PINK = '#E91E63';
const WHITE = '#FFFFFF';

// Android's adaptive icon is 108 units wide, and launchers show about the middle 72.
const CANVAS_UNITS = 108;
const LAUNCHER_UNITS = 72;
const NOTIFICATION_UNITS = 52;

// The gaps between shapes keep the mark readable where Android paints it in one colour.
const SHAPES = [
  ...[PINK, WHITE, PINK, WHITE, PINK].map((colour, stripe) => ({
    colour,
    path: `M${35.75 + 7.5 * stripe},32 h6.5 L${38.5 + 10 * stripe},44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z`,
  })),
  {
    colour: WHITE,
    path: 'M38,54 h32 a4,4 0 0 1 4,4 v1.5 h-9 a6,6 0 0 0 0,12 h9 v1.5 a4,4 0 0 1 -4,4 h-32 a4,4 0 0 1 -4,-4 v-15 a4,4 0 0 1 4,-4 Z',
  },
  {
    colour: PINK,
    path: 'M65,61 h9.5 a2,2 0 0 1 2,2 v5 a2,2 0 0 1 -2,2 h-9.5 a4.5,4.5 0 0 1 0,-9 Z M65.5,63.75 a1.75,1.75 0 0 0 0,3.5 a1.75,1.75 0 0 0 0,-3.5 Z',
  },
];

function bitmap(sizePx: number, shownUnits: number, backdrop = '') {
  const inset = (CANVAS_UNITS - shownUnits) / 2;
  const paths = SHAPES.map(({ colour, path }) => `<path fill="${colour}" d="${path}"/>`).join('');
  const frame = `width="${sizePx}" height="${sizePx}" viewBox="${inset} ${inset} ${shownUnits} ${shownUnits}"`;
  return sharp(Buffer.from(`<svg ${frame}>${backdrop}${paths}</svg>`));
}

function vectorDrawable(sizeDp: number, shownUnits: number, tint?: string) {
  const shift = (shownUnits - CANVAS_UNITS) / 2;
  const paths = SHAPES.map(
    ({ colour, path }) =>
      `<path android:fillColor="${tint ?? colour}" android:pathData="${path}" />`,
  );
  return `<!-- Written by scripts/make-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${shownUnits}"
    android:viewportHeight="${shownUnits}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

await writeFile(
  join(ANDROID, 'drawable/ic_launcher_foreground.xml'),
  vectorDrawable(108, CANVAS_UNITS),
);
await writeFile(
  join(ANDROID, 'drawable/ic_notification.xml'),
  vectorDrawable(24, NOTIFICATION_UNITS, WHITE),
);

// Android 7 has no adaptive icons.
const LEGACY_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const DISC = `<circle cx="54" cy="54" r="35" fill="${NAVY}"/>`;
for (const [density, sizePx] of Object.entries(LEGACY_SIZES_PX)) {
  const file = join(ANDROID, `mipmap-${density}/ic_launcher.png`);
  await bitmap(sizePx, LAUNCHER_UNITS, DISC).toFile(file);
}

// The App Store refuses an icon with an alpha channel.
await bitmap(1024, LAUNCHER_UNITS)
  .flatten({ background: NAVY })
  .toFile(join(IOS, 'AppIcon.appiconset/icon.png'));
for (const scale of [2, 3]) {
  const file = join(IOS, `LaunchMark.imageset/mark-${scale}x.png`);
  await bitmap(240 * scale, CANVAS_UNITS).toFile(file);
}

// A mask may leave only a circle of four fifths of the width. Apple rounds the corners itself.
const MASKABLE_UNITS = 84;
const SMALL = { palette: true, colours: 32 };
for (const { src, sizePx, purpose } of WEB_ICONS) {
  const icon =
    purpose === 'maskable'
      ? bitmap(sizePx, MASKABLE_UNITS).flatten({ background: NAVY })
      : bitmap(sizePx, LAUNCHER_UNITS, DISC);
  await icon.png(SMALL).toFile(join(WEB, src));
}
await bitmap(180, LAUNCHER_UNITS)
  .flatten({ background: NAVY })
  .png(SMALL)
  .toFile(join(WEB, 'icons/apple.png'));
// Android's status bar shows only a notification badge's outline.
await bitmap(96, NOTIFICATION_UNITS).png(SMALL).toFile(join(WEB, 'icons/badge.png'));
