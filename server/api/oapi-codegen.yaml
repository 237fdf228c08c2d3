package: api
output: api.gen.go
generate:
  models: true
  echo5-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # allOf becomes an embedded struct, so each part of a response has one mapping function.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
additional-imports:
  - package: cloud.google.com/go/civil
  - package: machipit/server/internal/entity
  - package: machipit/server/internal/locale
  - package: machipit/server/internal/worktype
