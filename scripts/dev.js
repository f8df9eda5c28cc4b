// Starts one Metro server for the phone and the browser preview. Arguments go to `expo start`.
const { spawn } = require("node:child_process");
const { parseArgs } = require("node:util");

const extraArguments = process.argv.slice(2);
const { values } = parseArgs({
  args: extraArguments,
  options: { port: { type: "string", default: "8081" } },
  strict: false,
});

console.log(`
Browser preview: http://localhost:${values.port}/preview.html
  ?data=empty        a fresh install
  ?data=large        2,000 customers
  ?mail=unavailable  no mail account
`);

const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), "start", "--offline", ...extraArguments], {
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
