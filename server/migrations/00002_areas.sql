-- +goose Up
CREATE TABLE areas (
    id text PRIMARY KEY CHECK (id ~ '^[0-9]{5}$'),
    prefecture_code text GENERATED ALWAYS AS (left(id, 2)) STORED,
    prefecture text NOT NULL,
    prefecture_en text NOT NULL,
    city text NOT NULL,
    city_en text NOT NULL,
    city_kana text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    unit_x double precision GENERATED ALWAYS AS (cos(radians(lat)) * cos(radians(lng))) STORED,
    unit_y double precision GENERATED ALWAYS AS (cos(radians(lat)) * sin(radians(lng))) STORED,
    unit_z double precision GENERATED ALWAYS AS (sin(radians(lat))) STORED
);
CREATE INDEX areas_prefecture ON areas (prefecture_code, id);
CREATE INDEX areas_position ON areas (lng, lat);

CREATE TABLE postal_codes (
    code text NOT NULL CHECK (code ~ '^[0-9]{7}$'),
    area_id text NOT NULL REFERENCES areas ON DELETE CASCADE,
    PRIMARY KEY (code, area_id)
);
