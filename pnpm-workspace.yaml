packages:
  - client
  - common
  - server

nodeLinker: hoisted

ignoredBuiltDependencies:
  - "@sentry/cli"
  - esbuild
