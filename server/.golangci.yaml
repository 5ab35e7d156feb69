version: '2'
formatters:
  enable: [gofmt]
linters:
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      gocognit,
      gocritic,
      modernize,
      nilerr,
      revive,
      unconvert,
      unparam,
      usetesting,
    ]
  exclusions:
    presets: [std-error-handling]
  settings:
    gocognit:
      min-complexity: 25
    depguard:
      rules:
        production:
          files:
            ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/*test/**', '!**/internal/**/*test/**']
          deny:
            - { pkg: spokeland/dev, desc: production code never imports dev/ }
        pure:
          files:
            - '**/internal/grid/**'
            - '**/internal/scoring/**'
            - '**/internal/week/**'
            - '**/internal/activity/**'
          deny:
            - { pkg: spokeland/internal/db, desc: a pure package runs no SQL }
            - { pkg: net/http, desc: a pure package knows no HTTP }
        services:
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/app/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/*test/**'
            - '!**/internal/**/*test/**'
          deny:
            - { pkg: spokeland/internal/httpapi, desc: 'handlers call services, never the reverse' }
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
