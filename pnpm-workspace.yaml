packages:
  - apps/*
  - packages/*
  - tests
  - e2e
  - bench

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

ignoredBuiltDependencies:
  - unrs-resolver
