// npm runs this before it packs, and when it installs from a git address.
// pnpm runs it after every install, where there is nothing to pack.
if (
  !process.env.npm_execpath?.includes("pnpm") ||
  process.env.npm_command === "pack"
) {
  process.argv.splice(2, 0, "scripts/packageBuild.ts");
  await import("./run.mjs");
}
