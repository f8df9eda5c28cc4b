// Exports the iOS and Android bundles, and fails if one is too large or holds development code or settings.
const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|node_modules\/(sql\.js|react-native-web)\//;
const EXAMPLE_SUPPORT_EMAIL = "support@example.com";

function listBundleProblems(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const readOutput = (extension) =>
    readFileSync(
      path.join(
        directory,
        readdirSync(directory).find((name) => name.endsWith(extension)),
      ),
    );
  const bundle = readOutput(".hbc");
  const { sources } = JSON.parse(readOutput(".map"));
  console.log(`${platform}: ${bundle.length} bytes of Hermes bytecode from ${sources.length} modules`);

  return [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)).map((source) => `contains ${source}`),
    !sources.some((source) => /^\/?src\/adapters\//.test(source)) && "source map lists no module under src/adapters",
    bundle.includes(EXAMPLE_SUPPORT_EMAIL) && `contains ${EXAMPLE_SUPPORT_EMAIL}`,
    bundle.length > MAX_BUNDLE_BYTES && `exceeds ${MAX_BUNDLE_BYTES} bytes`,
  ]
    .filter(Boolean)
    .map((problem) => `${platform} bundle: ${problem}`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  },
);

const problems = PLATFORMS.flatMap(listBundleProblems);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
