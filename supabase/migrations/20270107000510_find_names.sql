-- The look-ups behind autocomplete. Each reads a bounded part of one index, so its time hardly
-- depends on the size of the catalogue. A city scores the logarithm of its population, plus 1.5
-- for its whole name: 4.2 at the least. Hotels and mended typos are scored to fall below that.

create type private.hit as (id text, score real);

-- `name` names a destination, and `rest` says where it is or names a hotel there.
create type private.reading as (name text, unfinished boolean, rest text[]);

-- Asks for every word, of which the last may be unfinished. Folded words need no escaping.
create function private.all_words(words text[]) returns tsquery
language sql immutable set search_path = ''
return (nullif(array_to_string(words, ' & '), '') || ':*')::tsquery;

create function private.find_destinations(reading private.reading) returns setof private.hit
language plpgsql stable set search_path = '' as $$
declare
  -- Only a space sorts before "!", so a finished name matches by whole words.
  beyond constant text := reading.name || case when reading.unfinished then chr(1114111) else '!' end;
  qualifiers constant tsquery := private.all_words(reading.rest);
begin
  return query
  select destination_id,
    case when name = reading.name then whole_score else start_score end
      - (qualifiers is not null)::integer::real
  from (
    (select * from private.destination_names
      where name >= reading.name and name < beyond and start_score >= 4.3
      order by start_score desc limit 50)
    union all
    (select * from private.destination_names
      where name >= reading.name and name < beyond order by name limit 300)
  ) named
  where qualifiers is null
    or (select keywords @@ qualifiers from public.destinations where id = destination_id);
end $$;

-- Returns the 10 best hotels that match `index_query` (a GIN lookup) and `row_query` (a row filter).
-- GIN reads every match before LIMIT applies, so the small partial index is tried first. Hotels
-- outside it have a lower `fame`, and are needed only if it has too few matches.
create function private.find_hotels_by_words(index_query tsquery, row_query tsquery)
returns setof private.hit language plpgsql stable strict set search_path = '' as $$
declare
  candidates private.hotel_names[] := array(
    select hotel from private.hotel_names hotel
    where fame >= 0.75 and words @@ index_query and ts_match_vq(words, row_query) limit 300);
begin
  if cardinality(candidates) < 20 then
    candidates := array(
      select hotel from private.hotel_names hotel
      where words @@ index_query and ts_match_vq(words, row_query) limit 300);
  end if;
  return query
  select 'hotel-' || hotel_id, (2.3 + fame - length(words) / 20.0)::real as score
  from unnest(candidates) order by score desc, hotel_id limit 10;
end $$;

create function private.find_hotels(typed text, hotel_key text, hotel_words text[])
returns setof private.hit language plpgsql stable set search_path = '' as $$
declare
  last constant integer := cardinality(hotel_words);
  -- The index is slow to gather every word with a common beginning. So the unfinished word is
  -- checked row by row where it is very short, or where the others are enough to narrow the field.
  indexed constant tsquery := case when last > 2 or length(hotel_words[last]) < 3
    then nullif(array_to_string(hotel_words[:last - 1], ' & '), '')::tsquery
    else private.all_words(hotel_words) end;
begin
  -- A name of several words, typed in full, means the hotel and not a place with a like name.
  return query
  select 'hotel-' || hotel_id,
    (3 + fame + case when folded = typed and typed like '% %' then 2 else 0 end)::real as score
  from (select * from private.hotel_names where key = hotel_key order by fame desc limit 100) named
  order by score desc, hotel_id limit 10;

  return query select * from private.find_hotels_by_words(indexed, private.all_words(hotel_words));
end $$;

-- "hilton cologne" finds a hotel whose words say "koln".
create function private.find_hotels_in_city(reading private.reading, hotel_words text[])
returns setof private.hit language plpgsql stable set search_path = '' as $$
declare
  named constant tsquery := private.all_words(array(
    select word from unnest(reading.rest) word where word = any (hotel_words) and length(word) > 2));
begin
  return query
  select hotel.*
  from (
    select ('_' || destination_id)::tsquery from private.destination_names
    where name = reading.name and destination_id like 'city-%' and named is not null
    order by whole_score desc limit 1
  ) city (word), private.find_hotels_by_words(city.word, named) hotel;
end $$;

-- Every text that one slip makes of `typed`: a letter dropped, swapped, changed or added.
create function private.near_spellings(typed text) returns text[]
language plpgsql immutable set search_path = '' as $$
declare
  -- The text's own letters stand in for alphabets other than the Latin.
  letters constant text[] := array(
    select distinct string_to_table('abcdefghijklmnopqrstuvwxyz ' || typed, null));
begin
  return array(
    select head || ending
    from generate_series(0, length(typed)) cut, left(typed, cut) head, substr(typed, cut + 1) tail,
      lateral (
        values (substr(tail, 2)), (reverse(left(tail, 2)) || substr(tail, 3))
        union all
        select letter || substr(tail, kept_from) from unnest(letters) letter, generate_series(1, 2) kept_from
      ) endings (ending)
    where length(typed) between 4 and 30);
end $$;

create function private.mend_destinations(reading private.reading) returns setof private.hit
language plpgsql stable set search_path = '' as $$
declare
  spellings constant text[] := private.near_spellings(reading.name);
  qualifiers constant tsquery := private.all_words(reading.rest);
begin
  return query
  select destination_id, (score * 0.47)::real
  from (
    select destination_id, whole_score from private.destination_names where name = any (spellings)
    union all
    select begun.* from unnest(spellings) spelling, lateral (
      select destination_id, start_score from private.destination_names
      where name > spelling and name < spelling || chr(1114111) and start_score >= 4.3 limit 20
    ) begun
    where qualifiers is null and length(reading.name) between 5 and 12
  ) named (destination_id, score)
  where qualifiers is null
    or (select keywords @@ qualifiers from public.destinations where id = destination_id);
end $$;

create function private.mend_hotels(hotel_words text[]) returns setof private.hit
language plpgsql stable set search_path = '' as $$
declare
  mended tsquery;
begin
  -- A word that no hotel has stands for those a slip away. If it is very short, or close to
  -- "hotel", it is mistyped filler and is left out.
  select string_agg('(' || array_to_string(typed || array(
    select word from private.hotel_words where word = any (spellings) and not known), ' | ') || ')', ' & ')
  into mended
  from unnest(hotel_words) typed, private.near_spellings(typed) spellings,
    lateral (select exists (select from private.hotel_words where word = typed) as known) listed
  where 'hotel' <> all (spellings) and (known or spellings <> '{}');
  return query select id, (score - 0.5)::real from private.find_hotels_by_words(mended, mended);
end $$;

-- The last resort: well-known names within two slips.
create function private.guess_destinations(typed text) returns setof private.hit
language plpgsql stable set search_path = '' as $$
begin
  return query
  select destination_id, (whole_score * 0.3)::real from private.destination_names
  where length(typed) between 6 and 30 and start_score >= 4.3
    and case when abs(length(name) - length(typed)) <= 2
      then extensions.levenshtein_less_equal(name, typed, 2) <= 2 end;
end $$;

revoke all on function private.all_words, private.find_destinations, private.find_hotels_by_words,
  private.find_hotels, private.find_hotels_in_city, private.near_spellings,
  private.mend_destinations, private.mend_hotels, private.guess_destinations
  from public, anon, authenticated;
