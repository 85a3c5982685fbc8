create extension if not exists cube;
create extension if not exists pg_trgm;

-- A point in three dimensions, where the poles and the date line are like anywhere else.
create function on_unit_sphere(lat double precision, lng double precision) returns cube
language sql immutable parallel safe
return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- What search reads. It is apart from merchants so that opening, closing and the nightly fee never
-- touch these indexes.
create table listings (
  merchant_id uuid primary key references merchants,
  position cube not null,
  -- Without case or accents, one to a line: each dish, then the name and each tag.
  search_text text not null,
  dishes text[] not null
);
create index listings_by_position on listings using gist (position);
-- Without spaces, trigrams span two words, so the index can tell a phrase from its words.
create index listings_by_text on listings using gin (replace(search_text, ' ', '') gin_trgm_ops)
  with (gin_pending_list_limit = 256);

create table photos (
  id uuid primary key default gen_random_uuid(),
  merchant_id uuid not null references merchants,
  large bytea not null,
  thumb bytea not null
);
create index photos_by_merchant on photos (merchant_id);
