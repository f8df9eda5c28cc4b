// Starts the preview server and Chromium, for the end-to-end tests, the screenshots and the benchmark.
const { spawn } = require("node:child_process");
const { existsSync } = require("node:fs");
const net = require("node:net");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { chromium } = require("playwright-core");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const STARTUP_TIMEOUT_MS = 180_000;
const PHONE_VIEWPORT = { width: 390, height: 844 };

// Logged by react-native-web, in the browser only, about props that Paper, the dropdown and Animated use on phones.
const BROWSER_ONLY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /TouchableWithoutFeedback is deprecated/,
  /TouchableHighlight is deprecated/,
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("No chromium executable on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] });
}

function findFreePort() {
  return new Promise((resolve) => {
    const server = net.createServer().listen(0, "127.0.0.1", () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });
}

async function waitForBundle(origin) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${origin}/dev/index.bundle?platform=web&dev=true`).catch(() => null);
    if (response?.ok) return response.arrayBuffer();
    if (response) throw new Error(`Preview bundle failed with status ${response.status}: ${await response.text()}`);
    await sleep(250);
  }
  throw new Error(`Preview server at ${origin} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Resolves to `{ openPage, runModule, close }`. `openPage` resolves to a Playwright page and its console `problems`. */
async function startPreview() {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const server = spawn(process.execPath, ["scripts/dev.js", "--port", String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: "1", EXPO_UNSTABLE_HEADLESS: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "ignore",
  });
  process.on("exit", () => server.kill());
  server.unref();
  await waitForBundle(origin);
  const browser = await launchBrowser();

  async function openPage({ query = "", viewport = PHONE_VIEWPORT, ...pageOptions } = {}) {
    const page = await browser.newPage({ viewport, ...pageOptions });
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !BROWSER_ONLY_WARNINGS.some((pattern) => pattern.test(message.text())))
        problems.push(message.text());
    });
    await page.goto(`${origin}/preview.html?${query}`, { timeout: STARTUP_TIMEOUT_MS });
    await page.getByRole("heading").first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
    return { page, problems };
  }

  async function close() {
    await browser.close();
    server.kill();
  }

  /** Resolves to a blank page that has run the module `entryPath`, bundled for production. */
  async function runModule(entryPath) {
    const page = await browser.newPage();
    await page.goto(`${origin}/status`);
    await page.addScriptTag({ url: `${origin}/${entryPath}.bundle?platform=web&dev=false` });
    return page;
  }

  return { openPage, runModule, close };
}

module.exports = { launchBrowser, startPreview, PHONE_VIEWPORT, PROJECT_DIRECTORY };
