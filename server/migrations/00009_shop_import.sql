-- +goose Up
ALTER TABLE shops
    -- The value of the import file's id column.
    ADD COLUMN external_id text UNIQUE,
    -- The phone number and name as last imported, which identify the shop after staff change them.
    ADD COLUMN import_key text NOT NULL DEFAULT '',
    -- An import leaves the profile alone once staff have saved it.
    ADD COLUMN edited_by_staff boolean NOT NULL DEFAULT false;
