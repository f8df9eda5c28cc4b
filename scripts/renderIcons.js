// Renders the app icons in assets/icons from the Mullion mark.
const path = require("node:path");
const { launchBrowser, PROJECT_DIRECTORY } = require("./previewBrowser");

const SIZE = 1024;
const { backgroundColor } = require("../app.json").expo.android.adaptiveIcon;

// Android masks an adaptive icon to its central 66 of 108 units, so the mark is smaller there.
const ICONS = [
  { fileName: "icon.png", markScale: 1, background: backgroundColor },
  { fileName: "adaptive-foreground.png", markScale: 0.68, background: "none" },
  { fileName: "adaptive-monochrome.png", markScale: 0.68, background: "none" },
];

function buildSvg({ markScale, background }) {
  return `<svg width="${SIZE}" height="${SIZE}" viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}" />
    <path transform="scale(${markScale})" fill="none" stroke="white" stroke-width="4.8" stroke-linejoin="round"
      d="M-22 30 V-8 A22 22 0 0 1 22 -8 V30 Z M0 -30 V30 M-22 -5 H22" />
  </svg>`;
}

async function renderIcons() {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    const outputPath = path.join(PROJECT_DIRECTORY, "assets/icons", icon.fileName);
    await page.screenshot({ path: outputPath, omitBackground: icon.background === "none" });
  }
  await browser.close();
}

renderIcons();
