packages:
  - apps/*
  - packages/*
  - tests
  - e2e
  - bench
  - scripts

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

ignoredBuiltDependencies:
  - unrs-resolver
