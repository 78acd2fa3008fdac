-- The names by which destinations and hotels are found. The catalogue command writes them, folded
-- by the same code that folds what a traveller types.

create table private.destination_names (
  name text collate "C" not null,
  -- Not a foreign key: checking most of a million rows would double the time to load them.
  destination_id text not null,
  -- The score for typing the start of this name, and for typing all of it.
  start_score real not null,
  whole_score real not null
);
create index destination_names_all on private.destination_names (name);
-- Small enough to rank everything under one letter.
create index destination_names_popular on private.destination_names (name)
  include (destination_id, start_score, whole_score) where start_score >= 4.3;

create function private.forget_destination_names() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from private.destination_names where destination_id in (select id from removed);
  return null;
end $$;
revoke all on function private.forget_destination_names from public, anon, authenticated;

create trigger forget_names after delete on public.destinations
referencing old table as removed execute function private.forget_destination_names();

create table private.hotel_names (
  hotel_id integer primary key references public.hotels on delete cascade,
  folded text collate "C" not null,
  -- The name's telling words in order of spelling, which "Hotel Sacher" and "The Sacher" share.
  key text collate "C" not null,
  -- Those words, with the city's name and its id prefixed by "_".
  words tsvector not null,
  -- From 0 to 1: orders hotels that fit a query equally well.
  fame real not null,
  brand text,
  -- The ids that publishers' files gave the hotel.
  refs text[] not null
);
create index on private.hotel_names (key, fame desc);
create index hotel_names_words on private.hotel_names using gin (words);
create index hotel_names_popular_words on private.hotel_names using gin (words) where fame >= 0.75;

-- Every word in hotel_names, against which a typo is mended.
create table private.hotel_words (word text collate "C" primary key);

alter table private.destination_names enable row level security;
alter table private.hotel_names enable row level security;
alter table private.hotel_words enable row level security;

-- Whether two keys may be one hotel's, when publishers put them `metres` apart. The less the
-- names agree, the nearer the pins must be.
create function private.names_agree(one text, other text, city_id text, metres double precision)
returns boolean language plpgsql stable set search_path = '' as $$
declare
  -- "Astoria II" and "Astoria Annex" stand beside "Astoria".
  wing constant text := '\m(?:\d+|i{2,3}|annexe?|north|south|east|west)\M';
  city_words constant text[] := array(
    select name from private.destination_names
    where name = any (string_to_array(one || ' ' || other, ' ')) and destination_id = city_id);
  these constant text[] := tsvector_to_array(ts_delete(one::tsvector, city_words));
  those constant text[] := tsvector_to_array(ts_delete(other::tsvector, city_words));
begin
  return these <> '{}' and those <> '{}'
    and substring(one from wing) is not distinct from substring(other from wing)
    and metres <= case
      when these = those then 150
      when these <@ those or these @> those then 60
      when extensions.similarity(these::text, those::text) >= 0.6 then 30
      else -1 end;
end $$;
revoke all on function private.names_agree from public, anon, authenticated;
