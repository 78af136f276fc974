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

patchedDependencies:
  '@react-native-async-storage/async-storage@2.2.0': patches/async-storage.patch
  # A row's size can be reported after its list has become shorter, which FlashList throws at.
  '@shopify/flash-list@2.0.2': patches/flash-list.patch
