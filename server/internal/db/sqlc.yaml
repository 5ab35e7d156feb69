version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: db
        out: .
        sql_package: pgx/v5
        output_db_file_name: queries.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_batch_file_name: batch.gen.go
        output_files_suffix: .gen
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        # The spelling of an integer type in SQL selects its Go type: `bigint` is a row ID, `int4` a cell ID, and
        # `integer` or `int` a number. So cast aggregates, as in `count(*)::int`.
        overrides:
          - { db_type: pg_catalog.int8, go_type: { type: ID } }
          - { db_type: pg_catalog.int8, nullable: true, go_type: { type: ID, pointer: true } }
          - { db_type: int4, go_type: spokeland/internal/grid.CellID }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { column: '*.*week_key', go_type: spokeland/internal/week.Key }
          - { column: owner_stats.distance_m, go_type: int }
