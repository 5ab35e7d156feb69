package: api
output: api.gen.go
generate: { std-http-server: true, strict-server: true, models: true, embedded-spec: true }
compatibility: { always-prefix-enum-values: true }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  skip-prune: true
